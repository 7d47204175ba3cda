import { createStarterBank } from "@/domain/themes/starter-bank";
import type { Language } from "@/i18n/language";
import type { PlayerGroup } from "@/models/player-group";
import { EMPTY_STORED_DATA, type StoredData } from "@/models/stored-data";
import { createSeededRandomSource } from "../seeded-random-source";
import { createLeagueSetup, type Fixture } from "./league";
import { createDraft, simulateMatch } from "./simulate-match";
import { DAY_MS, simulateSessions } from "./simulate-sessions";

/** A fixture without a script stays a draft. */
const SEASON: (Omit<Fixture, "startMs"> & { daysAgo: number; script?: string })[] = [
	{
		title: { en: "Winter cup final", fr: "Finale d’hiver" },
		teamKeys: ["green", "yellow"],
		daysAgo: -7,
	},
	{
		title: { en: "Winter cup semi-final", fr: "Demi-finale d’hiver" },
		teamKeys: ["red", "blue"],
		daysAgo: 0.04,
		script: "ABbAaABaA",
	},
	{
		title: { en: "New Year friendly", fr: "Amical du Nouvel An" },
		teamKeys: ["purple", "yellow"],
		daysAgo: 7,
		script: "BBAbA=AaBBAbA=A.",
	},
	{
		title: { en: "League night 8", fr: "Soirée de ligue 8" },
		teamKeys: ["blue", "green"],
		daysAgo: 21,
		script: "ABaBAAB=bBA=AB.",
	},
	{
		title: { en: "League night 7", fr: "Soirée de ligue 7" },
		teamKeys: ["yellow", "red"],
		daysAgo: 35,
		script: "BaABaBABaAABB=A.",
	},
	{
		title: { en: "League night 6", fr: "Soirée de ligue 6" },
		teamKeys: ["red", "purple"],
		daysAgo: 49,
		script: "AABaA=BAbABAAB.",
	},
	{
		title: { en: "League night 5", fr: "Soirée de ligue 5" },
		teamKeys: ["yellow", "blue"],
		daysAgo: 63,
		script: "BAaBBaAB=AaBaBA=.",
	},
	{
		title: { en: "League night 4", fr: "Soirée de ligue 4" },
		teamKeys: ["green", "red"],
		daysAgo: 77,
		script: "AB=BAaABbBA=AB.",
	},
	{
		title: { en: "League night 3", fr: "Soirée de ligue 3" },
		teamKeys: ["purple", "blue"],
		daysAgo: 91,
		script: "ABAAbBAbBAaABAB.",
	},
	{
		title: { en: "League night 2", fr: "Soirée de ligue 2" },
		teamKeys: ["green", "yellow"],
		daysAgo: 98,
		script: "BABbBAaABBA=BA.",
	},
	{
		title: { en: "League night 1", fr: "Soirée de ligue 1" },
		teamKeys: ["blue", "red"],
		daysAgo: 105,
		script: "BAaBABB=AaBABB.",
	},
	{
		title: { en: "Season opener", fr: "Match d’ouverture" },
		teamKeys: ["green", "purple"],
		daysAgo: 119,
		script: "AABAbBAABABAB.",
	},
	{
		title: { en: "Spring cup final", fr: "Finale de printemps" },
		teamKeys: ["purple", "red"],
		daysAgo: 240,
		script: "ABAbBAAB=aABAB.",
	},
	{
		title: { en: "Spring friendly", fr: "Amical de printemps" },
		teamKeys: ["blue", "yellow"],
		daysAgo: 280,
		script: "AB=BAbAABBaABA.",
	},
];

const HIDDEN_THEME_TEXTS = ["A bad line", "À dormir debout"];

function createDemoGroup(language: Language): PlayerGroup {
	return {
		id: "tuesday-class",
		name: language === "fr" ? "Atelier du mardi" : "Tuesday class",
		playerNames: ["Noor", "Sam", "Inès", "Léo", "Priya", "Maya", "Jules", "Camille"],
		absentNames: ["Jules"],
	};
}

/** A league in mid-season: the starter themes, workshops, a draft, a match in progress and results. */
export function createDemoData(language: Language): StoredData {
	const nowMs = Date.now();
	const random = createSeededRandomSource(7);
	const bank = createStarterBank(language, random, nowMs);
	const matches = SEASON.map(({ daysAgo, script, ...fixture }) => {
		const startMs = nowMs - daysAgo * DAY_MS;
		const draft = createDraft(
			createLeagueSetup({ ...fixture, startMs }, language),
			bank,
			random,
			startMs,
		);
		return script ? simulateMatch(draft, script, random) : draft;
	});
	return {
		...EMPTY_STORED_DATA,
		categories: bank.categories,
		themes: bank.themes.map((theme) =>
			HIDDEN_THEME_TEXTS.includes(theme.text) ? { ...theme, isHidden: true } : theme,
		),
		playerGroups: [createDemoGroup(language)],
		sessionsByMonth: simulateSessions(48, bank, random, nowMs),
		matchesById: Object.fromEntries(matches.map((match) => [match.id, match])),
	};
}
