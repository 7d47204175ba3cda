import { pickRandom } from "@/domain/random";
import { addSessions } from "@/domain/results/session-history";
import type { RandomSource } from "@/models/random-source";
import type { SessionRecord, SessionsByMonth } from "@/models/session";
import { DEFAULT_SETTINGS } from "@/models/settings";
import type { ThemeBank } from "@/models/theme";

export const DAY_MS = 24 * 60 * 60_000;

const SESSIONS_PER_WORKSHOP = 6;
const WORKSHOP_INTERVAL_MS = 2 * DAY_MS;
const SESSION_INTERVAL_MS = 11 * 60_000;

/** Returns `sessionCount` sessions, in evening workshops that go back from `nowMs`. */
export function simulateSessions(
	sessionCount: number,
	bank: ThemeBank,
	random: RandomSource,
	nowMs: number,
): SessionsByMonth {
	const lastEveningMs = new Date(nowMs - DAY_MS).setHours(20, 30, 0, 0);

	function simulateSession(sessionIndex: number): SessionRecord {
		const theme = pickRandom(bank.themes, random);
		const plannedSec = pickRandom(DEFAULT_SETTINGS.defaultDurationsSec, random);
		if (!theme || !plannedSec)
			throw new RangeError("bank.themes and defaultDurationsSec must not be empty");

		const completed = random.drawIndex(4) > 0;
		const workshopIndex = Math.floor(sessionIndex / SESSIONS_PER_WORKSHOP);
		const ageMs =
			workshopIndex * WORKSHOP_INTERVAL_MS +
			(sessionIndex % SESSIONS_PER_WORKSHOP) * SESSION_INTERVAL_MS;
		return {
			id: random.createId(),
			themeText: theme.text,
			categoryName: bank.categories.find(({ id }) => id === theme.categoryId)?.name ?? null,
			nature: random.drawIndex(3) === 0 ? "compared" : "mixed",
			players: random.drawIndex(5),
			plannedSec,
			actualSec: completed ? plannedSec : plannedSec - 5 - random.drawIndex(40),
			completed,
			startedAt: new Date(lastEveningMs - ageMs).toISOString(),
		};
	}

	return addSessions(
		{},
		Array.from({ length: sessionCount }, (_value, sessionIndex) => simulateSession(sessionIndex)),
	);
}
