import type { TFunction } from "i18next";
import type { PlayerOrder, PlayerTotals } from "./player-totals";
import { formatPointsDifference } from "./season-labels";
import type { Standing } from "./standings";

/** A column of figures, for the screens and the shared text. */
export interface StatColumn<Item> {
	label: string;
	shortLabel: string;
	formatValue: (item: Item) => string;
	/** The first sort criterion of the table. */
	isEmphasised: boolean;
}

type ColumnId =
	| "played"
	| "won"
	| "drawn"
	| "lost"
	| "difference"
	| "teamFouls"
	| "stars"
	| "fouls"
	| "expulsions";

function createColumns<Item>(
	valueGetters: [ColumnId, (item: Item) => string | number][],
	emphasisedId: ColumnId,
	t: TFunction,
): StatColumn<Item>[] {
	return valueGetters.map(([id, getValue]) => ({
		label: t(`season.column.${id}.label`),
		shortLabel: t(`season.column.${id}.shortLabel`),
		formatValue: (item) => String(getValue(item)),
		isEmphasised: id === emphasisedId,
	}));
}

export function listStandingColumns(t: TFunction): StatColumn<Standing>[] {
	return createColumns<Standing>(
		[
			["played", (standing) => standing.results.length],
			["won", (standing) => standing.wonCount],
			["drawn", (standing) => standing.drawnCount],
			["lost", (standing) => standing.lostCount],
			["difference", (standing) => formatPointsDifference(standing.pointsDifference)],
			["teamFouls", (standing) => standing.foulCount],
		],
		"won",
		t,
	);
}

export function listPlayerColumns(order: PlayerOrder, t: TFunction): StatColumn<PlayerTotals>[] {
	return createColumns<PlayerTotals>(
		[
			["stars", (player) => player.starCount],
			["fouls", (player) => player.foulCount],
			["expulsions", (player) => player.expulsionCount],
		],
		order,
		t,
	);
}
