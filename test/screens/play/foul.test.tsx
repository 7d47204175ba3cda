import { screen } from "@testing-library/react-native";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import { createTestCard, createTestFoul, createTestFouls, createTestMatch } from "@/test/factories";
import { fillField, getControl, pressControls } from "@/test/interactions";
import { resumeMatch } from "@/test/open-screens";
import { readStoredData, suspendApp } from "@/test/render-app";

const MATCH = createTestMatch({ cards: [createTestCard({ state: "revealed" })] });

describe("a foul", () => {
	it("takes four taps and no typing", async () => {
		await resumeMatch(MATCH);

		await pressControls("Foul", "Priya", "Roughness", "Roughness on Priya");

		expect(screen.getByLabelText("Blue Moons, 0 points, 1 foul")).toBeOnTheScreen();
	});

	it("leaves the countdown running, from the caucus into the turn", async () => {
		const device = await resumeMatch(MATCH);
		await pressControls("Play", "Foul");

		await suspendApp(device, 45_000);

		expect(getControl("Call the foul")).toBeOnTheScreen();
		expect(screen.getByRole("timer")).toHaveTextContent("2:45");
	});

	it("keeps every field when the turn ends while it is being entered", async () => {
		const device = await resumeMatch(MATCH);
		await pressControls("Play", "Skip", "Foul", "Noor", "Off theme", "Add a note");
		await fillField("Note (optional)", "Never reached the sea");
		await suspendApp(device, 180_000);

		await pressControls("Off theme on Noor");

		expect(screen.getByRole("heading", { name: "Who won the vote?" })).toBeOnTheScreen();
		expect((await readStoredData(device)).matchesById["match-1"]?.fouls).toMatchObject([
			{ teamId: "red", playerName: "Noor", type: "off_theme", note: "Never reached the sea" },
		]);
	});

	it("keeps the phase when called between two turns", async () => {
		await resumeMatch({ cards: [createTestCard({ nature: "compared", state: "revealed" })] });
		await pressControls("Play", "Skip", "Stop");

		await pressControls("Foul", "Red Herrings", "Delay of game", "Delay of game on Red Herrings");

		expect(screen.getByLabelText("Red Herrings, 0 points, 1 foul")).toBeOnTheScreen();
		expect(getControl("Start Blue Moons")).toBeOnTheScreen();
	});

	it("clears the chosen player when the other team is chosen", async () => {
		const device = await resumeMatch(MATCH);

		await pressControls("Foul", "Noor", "Blue Moons", "Cliché", "Cliché on Blue Moons");

		expect((await readStoredData(device)).matchesById["match-1"]?.fouls).toMatchObject([
			{ teamId: "blue", playerName: null },
		]);
	});

	it("requires a team and a type", async () => {
		await resumeMatch(MATCH);

		await pressControls("Foul", "Call the foul");

		expect(screen.getByText("Choose a team")).toBeOnTheScreen();
		expect(screen.getByText("Choose a foul type")).toBeOnTheScreen();
	});

	it("shows the point and the expulsion that it causes over a running turn", async () => {
		await resumeMatch({
			...MATCH,
			fouls: [createTestFoul(), createTestFoul({ id: "foul-2", playerName: "Noor" })],
		});
		await pressControls("Play", "Skip");

		await pressControls("Foul", "Noor", "Cliché", "Cliché on Noor");

		expect(screen.getByText(/1 point to Blue Moons/)).toBeOnTheScreen();
		expect(screen.getByText(/Noor is expelled/)).toBeOnTheScreen();
	});
});

describe("the foul form", () => {
	it("gives the consequence before the call is confirmed", async () => {
		await resumeMatch({ ...MATCH, fouls: createTestFouls({ foulCount: 2 }) });

		await pressControls("Foul", "Camille", "Cliché");

		expect(screen.getByText("That makes 3 fouls · 1 point to Blue Moons")).toBeOnTheScreen();
	});

	it("marks a player's fouls and an expulsion", async () => {
		const fouls = ["Noor", "Noor", "Camille"].map((playerName, index) =>
			createTestFoul({ id: `foul-${index}`, playerName }),
		);
		await resumeMatch({ ...MATCH, fouls });

		await pressControls("Foul");

		expect(getControl("Noor")).toHaveProp("accessibilityHint", "Expelled");
		expect(getControl("Camille")).toHaveProp("accessibilityHint", "1 foul");
	});

	it("shows Time’s up when the countdown ends", async () => {
		const device = await resumeMatch(MATCH);
		await pressControls("Play", "Skip", "Foul");

		await suspendApp(device, 180_000);

		expect(screen.getByText("Time’s up")).toBeOnTheScreen();
	});

	it("does not show Time’s up when opened without a countdown", async () => {
		await resumeMatch(MATCH);

		await pressControls("Foul");

		expect(screen.queryByText("Time’s up")).not.toBeOnTheScreen();
	});
});

describe("a major foul", () => {
	const rules = { ...DEFAULT_MATCH_RULES, majorFoulsOn: true };

	it("is not offered by default", async () => {
		await resumeMatch(MATCH);

		await pressControls("Foul", "Obstruction");

		expect(screen.queryByRole("switch", { name: "Major foul" })).not.toBeOnTheScreen();
	});

	it("is preselected for the three major types only", async () => {
		await resumeMatch({ ...MATCH, rules });
		await pressControls("Foul");

		const preselectedTypes = [];
		for (const type of ["Obstruction", "Cliché", "Misconduct", "Other", "Match penalty"]) {
			await pressControls(type);
			if (screen.queryByRole("switch", { name: "Major foul", checked: true }))
				preselectedTypes.push(type);
		}

		expect(preselectedTypes).toEqual(["Obstruction", "Misconduct", "Match penalty"]);
	});

	it("counts twice once major fouls are switched on after the call", async () => {
		await resumeMatch(MATCH);
		await pressControls("Foul", "Red Herrings", "Obstruction", "Obstruction on Red Herrings");
		await pressControls("Foul", "Red Herrings", "Misconduct", "Misconduct on Red Herrings");

		await pressControls("More actions", "Rules of this match", "Major fouls", "Save");

		expect(screen.getByLabelText("Red Herrings, 0 points, 4 foul points")).toBeOnTheScreen();
		expect(screen.getByLabelText("Blue Moons, 1 point, 0 foul points")).toBeOnTheScreen();
	});

	it("counts twice when marked by the referee", async () => {
		await resumeMatch({ ...MATCH, rules, fouls: [createTestFoul()] });

		await pressControls(
			"Foul",
			"Red Herrings",
			"Roughness",
			"Major foul",
			"Roughness on Red Herrings",
		);

		expect(screen.getByLabelText("Blue Moons, 1 point, 0 foul points")).toBeOnTheScreen();
	});
});

describe("the vote screen", () => {
	it("lists the fouls of the scene alone, with their consequences", async () => {
		await resumeMatch({ ...MATCH, fouls: createTestFouls({ foulCount: 2 }) });
		await pressControls("Play", "Skip", "Foul", "Camille", "Cliché", "Cliché on Camille");

		await pressControls("Stop");

		expect(screen.getByText("Cliché · Camille")).toBeOnTheScreen();
		expect(screen.getByText("+1 Blue Moons")).toBeOnTheScreen();
		expect(screen.queryByText(/Showboating/)).not.toBeOnTheScreen();
	});
});
