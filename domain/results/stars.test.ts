import { createTestMatch } from "@/test/factories";
import { awardStar } from "./stars";

describe("awardStar", () => {
	const noor = { teamId: "red", playerName: "Noor" };
	const jules = { teamId: "blue", playerName: "Jules" };
	const starredMatch = createTestMatch({ status: "finished", stars: [noor, jules, null] });

	it("moves a player who already has a star", () => {
		expect(awardStar(starredMatch, 2, noor).stars).toEqual([null, jules, noor]);
	});

	it("replaces the player at starIndex", () => {
		const priya = { teamId: "blue", playerName: "Priya" };

		expect(awardStar(starredMatch, 0, priya).stars).toEqual([priya, jules, null]);
	});

	it("distinguishes players with the same name in different teams", () => {
		const blueNoor = { teamId: "blue", playerName: "Noor" };

		expect(awardStar(starredMatch, 2, blueNoor).stars).toEqual([noor, jules, blueNoor]);
	});

	it("clears the star when player is null", () => {
		expect(awardStar(starredMatch, 0, null).stars).toEqual([null, jules, null]);
	});
});
