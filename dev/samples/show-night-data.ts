import { createCard, replaceCards } from "@/domain/card-list";
import { startMatch } from "@/domain/play/lifecycle";
import { createMatch } from "@/domain/programme/setup";
import type { Language } from "@/i18n/language";
import { BLANK_CARD_CONTENT, type CardContent } from "@/models/card";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import { EMPTY_STORED_DATA, type StoredData } from "@/models/stored-data";
import { createSeededRandomSource } from "../seeded-random-source";
import { createLeagueSetup } from "./league";

const CARDS: [period: number, content: Partial<CardContent>][] = [
	[1, { themeText: "The last train to nowhere", nature: "compared", note: "Dim the lights" }],
	[1, { themeText: "Low tide" }],
	[2, { themeText: "Seven lives" }],
];

/** A started match of two 30-minute periods, with six players a team and no card played. */
export function createShowNightData(language: Language): StoredData {
	const startMs = Date.now();
	const title = { en: "Show night", fr: "Soir de match" };
	const setup = createLeagueSetup({ title, teamKeys: ["red", "blue"], startMs }, language);
	const [red, blue] = setup.teams;
	const draft = createMatch(
		{
			...setup,
			periods: 2,
			periodDurationSec: 1800,
			teams: [
				{ ...red, players: [...red.players, "Ada", "Hugo"] },
				{ ...blue, players: [...blue.players, "Kofi", "Mei"] },
			],
		},
		createSeededRandomSource(7),
		startMs,
	);
	const cards = CARDS.map(([period, content], cardIndex) =>
		createCard({ ...BLANK_CARD_CONTENT, ...content }, `card-${cardIndex + 1}`, period),
	);
	const match = startMatch(replaceCards(draft, cards), DEFAULT_MATCH_RULES);
	return { ...EMPTY_STORED_DATA, matchesById: { [match.id]: match } };
}
