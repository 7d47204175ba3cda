import { createTestSession } from "@/test/factories";
import {
	addSession,
	addSessions,
	deleteSession,
	groupSessionsByDay,
	listSessions,
	listSessionsSince,
} from "./session-history";

const january9 = createTestSession({ id: "january-9", startedAt: "2027-01-09T19:00:00.000Z" });
const january20 = createTestSession({ id: "january-20", startedAt: "2027-01-20T19:00:00.000Z" });
const february1 = createTestSession({ id: "february-1", startedAt: "2027-02-01T01:00:00.000Z" });

describe("addSessions", () => {
	it("stores sessions under their UTC month, newest first", () => {
		expect(addSessions({}, [january9, february1, january20])).toEqual({
			"2027-01": [january20, january9],
			"2027-02": [february1],
		});
	});

	it("keeps one record per id", () => {
		const sessions = [{ ...january9, actualSec: 5 }, january20, january20];

		expect(addSessions({ "2027-01": [january9] }, sessions)).toEqual({
			"2027-01": [january20, january9],
		});
	});

	it("keeps the reference of an unchanged month", () => {
		const january = [january9];

		expect(addSessions({ "2027-01": january }, [february1])["2027-01"]).toBe(january);
	});

	it("does not mutate the changed month", () => {
		const january = [january9];

		addSessions({ "2027-01": january }, [january20]);

		expect(january).toEqual([january9]);
	});
});

describe("addSession", () => {
	it("adds the session to its month, and keeps the other months", () => {
		expect(addSession({ "2027-01": [january9], "2027-02": [february1] }, january20)).toEqual({
			"2027-01": [january20, january9],
			"2027-02": [february1],
		});
	});
});

describe("listSessionsSince", () => {
	it("returns the sessions from the timestamp on, across months", () => {
		const sessionsByMonth = { "2027-01": [january20, january9], "2027-02": [february1] };

		expect(listSessionsSince(sessionsByMonth, "2027-01-20T19:00:00.000Z")).toEqual([
			february1,
			january20,
		]);
	});
});

describe("deleteSession", () => {
	it("keeps the other sessions of the month", () => {
		expect(deleteSession({ "2027-01": [january20, january9] }, january9)).toEqual({
			"2027-01": [january20],
		});
	});

	it("removes a month with its last session", () => {
		expect(deleteSession({ "2027-01": [january9], "2027-02": [february1] }, january9)).toEqual({
			"2027-02": [february1],
		});
	});
});

describe("listSessions", () => {
	it("returns the sessions of every month, newest first", () => {
		const sessions = listSessions({ "2027-01": [january20, january9], "2027-02": [february1] });

		expect(sessions).toEqual([february1, january20, january9]);
	});
});

describe("groupSessionsByDay", () => {
	it("splits days at local midnight", () => {
		const atMidnight = createTestSession({ startedAt: "2027-01-10T05:00:00.000Z" });
		const beforeMidnight = createTestSession({ startedAt: "2027-01-10T04:59:59.000Z" });

		expect(groupSessionsByDay([atMidnight, beforeMidnight, january9])).toEqual([
			{ date: "2027-01-10", sessions: [atMidnight] },
			{ date: "2027-01-09", sessions: [beforeMidnight, january9] },
		]);
	});
});
