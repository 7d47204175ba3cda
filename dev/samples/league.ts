import { toCalendarDate } from "@/domain/dates";
import type { Language } from "@/i18n/language";
import { DEFAULT_CARD_BACK_ID } from "@/models/card-back";
import type { MatchSetup } from "@/models/match";
import type { TeamInput } from "@/models/team";
import { TEAM_COLOURS } from "@/theme/team-colours";

const [red, blue, green, purple, , yellow] = TEAM_COLOURS;

const TEAMS = {
	red: {
		en: "Red Herrings",
		fr: "Les Coquelicots",
		colour: red.fill,
		players: ["Camille", "Noor", "Léo", "Maya"],
	},
	blue: {
		en: "Blue Moons",
		fr: "Les Bleuets",
		colour: blue.fill,
		players: ["Jules", "Priya", "Sam", "Inès"],
	},
	green: {
		en: "Green Room",
		fr: "Les Vers de trop",
		colour: green.fill,
		players: ["Ada", "Hugo", "Kofi", "Mei"],
	},
	purple: {
		en: "Purple Prose",
		fr: "Les Guimauves",
		colour: purple.fill,
		players: ["Tom", "Élise", "Omar", "Zoé"],
	},
	yellow: {
		en: "Top Bananas",
		fr: "Les Rires jaunes",
		colour: yellow.fill,
		players: ["Lina", "Marc", "Yuki", "Ben"],
	},
};

type TeamKey = keyof typeof TEAMS;

export interface Fixture {
	title: Record<Language, string>;
	teamKeys: [TeamKey, TeamKey];
	startMs: number;
}

export function createLeagueSetup(
	{ title, teamKeys, startMs }: Fixture,
	language: Language,
): MatchSetup {
	function createTeam(teamKey: TeamKey): TeamInput {
		const team = TEAMS[teamKey];
		return { name: team[language], colour: team.colour, players: team.players };
	}
	return {
		title: title[language],
		date: toCalendarDate(startMs),
		venue: { en: "The Attic", fr: "Le Grenier" }[language],
		referee: "Alex Moreau",
		teams: [createTeam(teamKeys[0]), createTeam(teamKeys[1])],
		periods: 3,
		perPeriod: 4,
		periodDurationSec: 2400,
		cardBackId: DEFAULT_CARD_BACK_ID,
	};
}
