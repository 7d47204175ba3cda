import * as z from "zod";
import { parseJson } from "@/domain/parse-json";
import { MAX_COUNT } from "@/models/limits";
import { createRows, type Grid, type GridError } from "./grid";

/** Includes JSON inside a JSON string. Excludes a first line such as "[x] Title" or "[Untitled]". */
const JSON_START = /^\s*([[{]\s*["'“[{]|"\{\\")/;
/** A backup or a match file, also a truncated one. */
const KAZOO_SIGNATURE = /^\s*\{\s*"format"\s*:\s*"kazoo-(backup)?/;
/** MonPacing's integration fields can hold a service token, and its tags are not a list to import. */
const IGNORED_KEY = /^(integration|tags$)/;
const MAX_LIST_DEPTH = 3;

const ownerSchema = z.object({
	name: z.string().optional().catch(undefined),
	color: z.int().optional().catch(undefined),
});

interface JsonList {
	key: string;
	items: unknown[];
}

function isContainer(value: unknown): value is object {
	return typeof value === "object" && value !== null;
}

function listEntries(value: object): [string, unknown][] {
	return Object.entries(value).filter(([key]) => !IGNORED_KEY.test(key));
}

/** Returns `value` if it is a list, else the lists among its fields. */
function findLists(value: unknown, key = "", depth = 0): JsonList[] {
	if (Array.isArray(value)) return [{ key, items: value }];
	if (!isContainer(value) || depth === MAX_LIST_DEPTH) return [];
	return listEntries(value).flatMap(([fieldKey, field]) => findLists(field, fieldKey, depth + 1));
}

function formatScalar(value: unknown): string {
	return isContainer(value) ? "" : String(value ?? "");
}

/** Several durations read as a person writes them: "60 + 30". */
function formatCell(value: unknown): string {
	if (!Array.isArray(value)) return formatScalar(value);
	const isNumeric = value.every((item) => typeof item === "number");
	return value
		.map(formatScalar)
		.filter(Boolean)
		.join(isNumeric ? " + " : ", ");
}

/** Each key of the list's objects is a column. A text is a row of one cell. */
function createGrid({ key, items }: JsonList): Grid | GridError {
	if (items.length > MAX_COUNT.importRows) return "too_many_rows";
	const records = items.map(
		(item) => new Map(isContainer(item) ? listEntries(item) : [["", item]]),
	);
	const labels = [...new Set(records.flatMap((record) => [...record.keys()]))];
	if (labels.length > MAX_COUNT.importColumns) return "too_wide";

	const cellRows = records.map((record) => labels.map((label) => formatCell(record.get(label))));
	const rows = createRows(cellRows, (cell) => `"${cell}"`);
	// Nested arrays are rows of cells, and may have a header like any table.
	const hasKeys = !items.every(Array.isArray);
	return { rows, labels: hasKeys ? labels : undefined, separator: null, sheetName: key };
}

/** Returns one grid for each list in `text`, or null when `text` is not meant as JSON. */
export function readJson(text: string): Grid[] | GridError | null {
	const signature = KAZOO_SIGNATURE.exec(text);
	if (signature) return signature[1] ? "backup_file" : "match_file";

	const value = parseJson(text);
	// MonPacing 1.1.3 to 1.10.7 wrote its JSON inside a JSON string.
	const content = typeof value === "string" ? parseJson(value) : value;
	if (!isContainer(content)) return JSON_START.test(text) ? "invalid_json" : null;

	const { name, color } = ownerSchema.safeParse(content).data ?? {};
	const grids: Grid[] = [];
	for (const list of findLists(content).slice(0, MAX_COUNT.importSheets)) {
		const grid = createGrid(list);
		if (typeof grid === "string") return grid;
		if (grid.rows.length > 0) grids.push({ ...grid, owner: { name, argbColour: color } });
	}
	return grids.length > 0 ? grids : "no_json_list";
}
