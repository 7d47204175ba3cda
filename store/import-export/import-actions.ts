import {
	type CardList,
	type ImportedCard,
	parseCardList,
} from "@/domain/import-export/import/parse-card-list";
import { parseRosterList, type RosterList } from "@/domain/import-export/import/parse-roster";
import { parseThemeList, type ThemeList } from "@/domain/import-export/import/parse-theme-list";
import * as cardImport from "@/domain/import-export/import/plan-card-import";
import {
	planThemeImport,
	type ThemeImportPlan,
} from "@/domain/import-export/import/plan-theme-import";
import type { ImportSource, TableOptions } from "@/domain/import-export/import/table/read-table";
import { createMatch } from "@/domain/programme/setup";
import type { Match, MatchSetup } from "@/models/match";
import type { AppStore } from "@/store/app-store";
import { setMatch, updateMatchWithUndo } from "@/store/match-updates";
import { saveChanges } from "@/store/persistence";
import { getThemeBank, replaceBank } from "@/store/themes/bank-updates";
import { waitForNextFrame } from "@/store/wait-for-next-frame";

/** Cards go to a stored match, or to one that is created from `setup` when they are added. */
export type CardTarget = { kind: "cards"; matchId: string } | { kind: "cards"; setup: MatchSetup };

export type ImportTarget = { kind: "themes" } | CardTarget | { kind: "roster"; teamIndex: 0 | 1 };

export type ImportPreview =
	| { kind: "themes"; list: ThemeList; plan: ThemeImportPlan }
	| { kind: "cards"; list: CardList; plan: cardImport.CardImportPlan; match: Match }
	| { kind: "roster"; list: RosterList };

function planThemes(store: AppStore, list: ThemeList): ThemeImportPlan {
	return planThemeImport(getThemeBank(store), list, store.services.randomSource, Date.now());
}

/** A new match has as many periods as `cards` name. */
function getOrCreateMatch(store: AppStore, target: CardTarget, cards: ImportedCard[]): Match {
	if ("setup" in target) {
		const periods = cardImport.getLastNamedPeriod(cards) || target.setup.periods;
		return createMatch({ ...target.setup, periods }, store.services.randomSource, Date.now());
	}
	const match = store.getState().matchesById[target.matchId];
	if (!match) throw new RangeError(`matchId ${target.matchId} is not a stored match`);
	return match;
}

/** Calculates what importing `source` would do, and stores nothing. */
export async function previewImport(
	store: AppStore,
	target: ImportTarget,
	source: ImportSource,
	options: TableOptions,
): Promise<ImportPreview> {
	await waitForNextFrame();
	if (target.kind === "roster") return { kind: "roster", list: parseRosterList(source, options) };
	if (target.kind === "cards") {
		const list = parseCardList(source, store.getState().categories, options);
		const match = getOrCreateMatch(store, target, list.cards);
		return { kind: "cards", list, match, plan: cardImport.planCardImport(match, list.cards) };
	}
	const list = parseThemeList(source, options);
	await waitForNextFrame();
	return { kind: "themes", list, plan: planThemes(store, list) };
}

/** Adds `list` to the bank as it is now, and awaits the save. Resolves to null when it does not fit. */
export async function importThemes(
	store: AppStore,
	list: ThemeList,
): Promise<ThemeImportPlan | null> {
	const plan = planThemes(store, list);
	if (!replaceBank(store, plan.bank)) return null;
	await saveChanges(store);
	return plan;
}

/** Adds `cards` to the match of `target`, and returns its id. */
export function importCards(store: AppStore, target: CardTarget, cards: ImportedCard[]): string {
	const addCards = (match: Match): Match =>
		cardImport.importCards(match, cards, store.services.randomSource);
	const match = getOrCreateMatch(store, target, cards);
	if ("setup" in target) {
		setMatch(store, match.id, addCards(match));
	} else {
		updateMatchWithUndo(store, match.id, addCards, (changedMatch) => [
			{
				key: "import.cards.added",
				values: { count: changedMatch.cards.length - match.cards.length },
			},
		]);
	}
	return match.id;
}
