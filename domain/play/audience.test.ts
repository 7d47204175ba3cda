import { startCountdown } from "@/domain/timer/countdown";
import type { Match } from "@/models/match";
import { createTestCards, createTestMatch, TEST_NOW_MS } from "@/test/factories";
import { getAudienceSlide } from "./audience";
import { recordVote } from "./play";

const countdown = startCountdown(30, TEST_NOW_MS);
const revealed = { cards: createTestCards([{ state: "revealed" }]) };
const played = { cards: createTestCards([{ winnerTeamId: "red" }, {}]) };

describe("getAudienceSlide", () => {
	it.each<[string, string, Partial<Match>]>([
		["lineup", "before the first reveal", { cards: createTestCards([{}]) }],
		["lineup", "after a discard alone", { cards: createTestCards([{ state: "discarded" }]) }],
		["card", "for a revealed card", revealed],
		["card", "in the caucus", { ...revealed, phase: { kind: "caucus", countdown } }],
		["scene", "in a turn", { ...revealed, phase: { kind: "turn", turnIndex: 0, countdown } }],
		["scene", "between turns", { ...revealed, phase: { kind: "between_turns", turnIndex: 1 } }],
		["vote", "at the vote", { ...revealed, phase: { kind: "vote" } }],
		["point", "after a vote", played],
		["periods", "after the end of a period", { ...played, currentPeriod: 2 }],
		["result", "for a finished match", { ...played, status: "finished" }],
	])("returns %s %s", (expectedKind, _condition, overrides) => {
		expect(getAudienceSlide(createTestMatch(overrides)).kind).toBe(expectedKind);
	});

	it("returns the point of the last vote when the clock was set back before it", () => {
		const cards = createTestCards([
			{ winnerTeamId: "red", playedAt: "2027-01-09T19:50:00.000Z" },
			{ state: "revealed" },
		]);
		const match = createTestMatch({ cards, phase: { kind: "vote" } });

		const slide = getAudienceSlide(recordVote(match, "blue", TEST_NOW_MS));

		expect(slide).toMatchObject({ card: { id: "card-2" } });
	});

	it("returns the point of the card with the latest playedAt", () => {
		const cards = createTestCards([
			{ winnerTeamId: "red", playedAt: "2027-01-09T19:10:00.000Z" },
			{ winnerTeamId: "blue", playedAt: "2027-01-09T19:05:00.000Z" },
		]);

		expect(getAudienceSlide(createTestMatch({ cards }))).toMatchObject({ card: { id: "card-1" } });
	});
});
