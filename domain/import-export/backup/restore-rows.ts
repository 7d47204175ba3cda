import { hasEqualFields } from "@/domain/equal-fields";
import { getDuplicateKey } from "@/domain/text";

interface BankRow {
	id: string;
	createdAt: string;
}

export interface RestoreCounts {
	added: number;
	/** Rows that take a value from the backup. */
	changed: number;
	/** Rows that differ from the backup's and stay as they are. */
	kept: number;
}

export const NO_CHANGES: RestoreCounts = { added: 0, changed: 0, kept: 0 };

export interface RowRules<Row> {
	getText(row: Row): string;
	setText(row: Row, text: string): Row;
	/** Returns the row to store. `backupRow` has the `id` and `createdAt` of `localRow`. */
	selectValues(localRow: Row, backupRow: Row): Row;
}

interface RestoredRows<Row> {
	/** The local rows, in their order. An unchanged row keeps its reference. */
	updatedRows: Row[];
	addedRows: Row[];
	/** Maps the id of each backup row to the id of the same row after the restore. */
	restoredIds: Map<string, string>;
	/** The local rows that differ from the backup's and stay as they are. */
	keptRows: Set<Row>;
}

/** A local row, with its text before and after the restore. */
interface Rename<Row> {
	localRow: Row;
	localText: string;
	text: string;
}

/** Cancels each rename to a text that another row ends up with. */
function cancelCollidingRenames<Row>(renames: Rename<Row>[]): Rename<Row>[] {
	const keyCounts = new Map<string, number>();
	for (const key of renames.map(({ text }) => getDuplicateKey(text))) {
		keyCounts.set(key, (keyCounts.get(key) ?? 0) + 1);
	}
	function isColliding({ localText, text }: Rename<Row>): boolean {
		return text !== localText && keyCounts.get(getDuplicateKey(text)) !== 1;
	}

	if (!renames.some(isColliding)) return renames;
	// A row that keeps its text can collide with another that was to take it.
	return cancelCollidingRenames(
		renames.map((rename) => (isColliding(rename) ? { ...rename, text: rename.localText } : rename)),
	);
}

/** Two rows are the same when their ids match, else when their texts do. No local row is removed. */
export function restoreRows<Row extends BankRow>(
	localRows: readonly Row[],
	backupRows: readonly Row[],
	{ getText, setText, selectValues }: RowRules<Row>,
): RestoredRows<Row> {
	const backupRowsByLocalId = new Map(backupRows.map((row) => [row.id, row]));
	function findBackupRow({ id, createdAt }: Row): Row | undefined {
		const backupRow = backupRowsByLocalId.get(id);
		return backupRow && { ...backupRow, id, createdAt };
	}

	// Renames are resolved first, so that a text is matched with the row that ends up with it.
	const renames = cancelCollidingRenames(
		localRows.map((localRow) => ({
			localRow,
			localText: getText(localRow),
			text: getText(selectValues(localRow, findBackupRow(localRow) ?? localRow)),
		})),
	);
	const localIds = new Set(localRows.map(({ id }) => id));
	const idsByKey = new Map(
		renames.map(({ localRow, text }) => [getDuplicateKey(text), localRow.id]),
	);
	const restoredIds = new Map<string, string>();
	const addedRows: Row[] = [];
	for (const row of backupRows) {
		const key = getDuplicateKey(getText(row));
		const id = localIds.has(row.id) ? row.id : idsByKey.get(key);
		restoredIds.set(row.id, id ?? row.id);
		if (id === undefined) {
			addedRows.push(row);
			idsByKey.set(key, row.id);
		} else if (!backupRowsByLocalId.has(id)) {
			backupRowsByLocalId.set(id, row);
		}
	}

	const keptRows = new Set<Row>();
	const updatedRows = renames.map(({ localRow, text }) => {
		const backupRow = findBackupRow(localRow);
		if (!backupRow || hasEqualFields(localRow, backupRow)) return localRow;
		const selectedRow = selectValues(localRow, backupRow);
		const canTakeText = getDuplicateKey(getText(selectedRow)) === getDuplicateKey(text);
		const row = canTakeText ? selectedRow : setText(selectedRow, text);
		if (!hasEqualFields(row, localRow)) return row;
		keptRows.add(localRow);
		return localRow;
	});
	return { updatedRows, addedRows, restoredIds, keptRows };
}

/** Compares the result of `restoreRows` with `storedRows`, the local rows as they are stored. */
export function countRestoredRows<Row>(
	storedRows: readonly Row[],
	{ updatedRows, addedRows, keptRows }: RestoredRows<Row>,
): RestoreCounts {
	return {
		added: addedRows.length,
		changed: storedRows.filter((row, index) => row !== updatedRows[index]).length,
		kept: storedRows.filter((row) => keptRows.has(row)).length,
	};
}

/** Appends the rows whose id is new. Returns `localRows` itself when there are none. */
export function addMissingRows<Row extends { id: string }>(
	localRows: Row[],
	backupRows: readonly Row[],
): Row[] {
	const localIds = new Set(localRows.map(({ id }) => id));
	const missingRows = backupRows.filter(({ id }) => !localIds.has(id));
	return missingRows.length === 0 ? localRows : [...localRows, ...missingRows];
}
