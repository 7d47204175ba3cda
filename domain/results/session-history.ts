import { compareIsoDates } from "@/domain/compare-iso-dates";
import { toCalendarDate } from "@/domain/dates";
import type { SessionRecord, SessionsByMonth } from "@/models/session";

export interface SessionDay {
	/** The local calendar date (YYYY-MM-DD). */
	date: string;
	sessions: SessionRecord[];
}

function getMonthKey(timestamp: string): string {
	return timestamp.slice(0, "YYYY-MM".length);
}

/** Returns every session, newest first. */
export function listSessions(sessionsByMonth: SessionsByMonth): SessionRecord[] {
	return Object.entries(sessionsByMonth)
		.sort(([firstMonth], [secondMonth]) => compareIsoDates(secondMonth, firstMonth))
		.flatMap(([_month, sessions]) => sessions);
}

/** Returns the sessions that started at or after the timestamp `since`, newest first. */
export function listSessionsSince(
	sessionsByMonth: SessionsByMonth,
	since: string,
): SessionRecord[] {
	const recentMonths = Object.entries(sessionsByMonth).filter(
		([month]) => month >= getMonthKey(since),
	);
	return listSessions(Object.fromEntries(recentMonths)).filter(
		({ startedAt }) => startedAt >= since,
	);
}

/** Adds the sessions whose id is new. The other months keep their reference, so they are not rewritten. */
export function addSessions(
	sessionsByMonth: SessionsByMonth,
	sessions: readonly SessionRecord[],
): SessionsByMonth {
	const knownIds = new Set(listSessions(sessionsByMonth).map((session) => session.id));
	const changedMonths: SessionsByMonth = {};
	for (const session of sessions) {
		if (knownIds.has(session.id)) continue;
		knownIds.add(session.id);
		const month = getMonthKey(session.startedAt);
		changedMonths[month] ??= [...(sessionsByMonth[month] ?? [])];
		changedMonths[month].push(session);
	}
	for (const monthSessions of Object.values(changedMonths)) {
		monthSessions.sort((first, second) => compareIsoDates(second.startedAt, first.startedAt));
	}
	return { ...sessionsByMonth, ...changedMonths };
}

/** Like `addSessions`, but reads only the month of `session`. */
export function addSession(
	sessionsByMonth: SessionsByMonth,
	session: SessionRecord,
): SessionsByMonth {
	const month = getMonthKey(session.startedAt);
	return {
		...sessionsByMonth,
		...addSessions({ [month]: sessionsByMonth[month] ?? [] }, [session]),
	};
}

export function deleteSession(
	sessionsByMonth: SessionsByMonth,
	session: SessionRecord,
): SessionsByMonth {
	const month = getMonthKey(session.startedAt);
	const { [month]: monthSessions = [], ...otherMonths } = sessionsByMonth;
	const remainingSessions = monthSessions.filter(({ id }) => id !== session.id);
	return remainingSessions.length === 0
		? otherMonths
		: { ...otherMonths, [month]: remainingSessions };
}

/** Groups `sessions`, which must be sorted by time, by local calendar date. */
export function groupSessionsByDay(sessions: readonly SessionRecord[]): SessionDay[] {
	const days: SessionDay[] = [];
	for (const session of sessions) {
		const date = toCalendarDate(Date.parse(session.startedAt));
		const lastDay = days.at(-1);
		if (lastDay?.date === date) lastDay.sessions.push(session);
		else days.push({ date, sessions: [session] });
	}
	return days;
}
