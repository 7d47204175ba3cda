import { createTestMatch } from "@/test/factories";
import { importRoster, type SetupValues, toTeamValues } from "./setup-form";

describe("importRoster", () => {
	const [red, blue] = createTestMatch().teams;
	const teams: SetupValues["teams"] = [toTeamValues(red), toTeamValues(blue)];

	it("adds a list of names to the roster", () => {
		const [team] = importRoster(teams, 0, { name: null, colour: null, players: ["Noor"] });

		expect(team.roster.names).toEqual(["Camille", "Noor", "Noor 2"]);
	});

	it("replaces the team with a named one", () => {
		const [, team] = importRoster(teams, 1, { name: "Owls", colour: "#1E7F3C", players: ["Sam"] });

		expect(team).toMatchObject({ name: "Owls", colour: "#1E7F3C", roster: { names: ["Sam"] } });
	});

	it("changes neither colour when the other team has the imported one", () => {
		const importedTeams = importRoster(teams, 0, { name: "Owls", colour: "#2563D9", players: [] });

		expect(importedTeams.map((team) => team.colour)).toEqual(["#D32F3C", "#2563D9"]);
	});
});
