import { createStarterBank } from "@/domain/themes/starter-bank";
import type { Language } from "@/i18n/language";
import { EMPTY_STORED_DATA, type StoredData } from "@/models/stored-data";
import { createSeededRandomSource } from "../seeded-random-source";
import { createLeagueSetup, type Fixture } from "./league";
import { createDraft, simulateMatch } from "./simulate-match";
import { DAY_MS, simulateSessions } from "./simulate-sessions";

interface DataSize {
	/** The bank never has fewer themes than the starter list. */
	themeCount: number;
	sessionCount: number;
	matchCount: number;
}

const GROUP_SIZE = 30;

/** Returns generated data of a given size, for the benchmark. */
export function createSizedData(
	language: Language,
	{ themeCount, sessionCount, matchCount }: DataSize,
): StoredData {
	const nowMs = Date.now();
	const random = createSeededRandomSource(themeCount);
	const { categories, themes: starterThemes } = createStarterBank(language, random, nowMs);

	const themes = [...starterThemes];
	for (let copyNumber = 2; themes.length < themeCount; copyNumber += 1) {
		const copies = starterThemes.map((theme) => ({
			...theme,
			id: random.createId(),
			text: `${theme.text} ${copyNumber}`,
		}));
		themes.push(...copies.slice(0, themeCount - themes.length));
	}
	const bank = { categories, themes };

	const matches = Array.from({ length: matchCount }, (_value, matchIndex) => {
		const title = `Match ${matchCount - matchIndex}`;
		const fixture: Fixture = {
			title: { en: title, fr: title },
			teamKeys: ["green", "purple"],
			startMs: nowMs - (matchIndex + 1) * 7 * DAY_MS,
		};
		const draft = createDraft(createLeagueSetup(fixture, language), bank, random, fixture.startMs);
		return simulateMatch(draft, "ABaAbBA=BaAAbBAB.", random);
	});
	const playerNames = Array.from({ length: GROUP_SIZE }, (_value, index) => `Player ${index + 1}`);
	return {
		...EMPTY_STORED_DATA,
		...bank,
		playerGroups: [{ id: random.createId(), name: "Workshop", playerNames, absentNames: [] }],
		// With unlimited players, no names are drawn from a group.
		quickOptions: { ...EMPTY_STORED_DATA.quickOptions, players: 4 },
		sessionsByMonth: simulateSessions(sessionCount, bank, random, nowMs),
		matchesById: Object.fromEntries(matches.map((match) => [match.id, match])),
	};
}
