import { MAX_TEXT_LENGTH } from "@/models/limits";
import { TEAM_COLOURS } from "@/theme/team-colours";
import { isTeamRole, parseText, truncateText } from "./cells/parse-cells";
import type { GridRow } from "./grid/grid";
import { readJson } from "./grid/read-json";
import { LINE_BREAK } from "./grid/split-lines";
import { createReport, type ImportSource, type TableOptions } from "./table/read-table";
import { getCell, type ImportReport, reportRow, type Table } from "./table/table";

export interface ImportedRoster {
	/** The team's name and colour, which only MonPacing's file has. */
	name: string | null;
	colour: string | null;
	/** In the order of the list, repeated names included. */
	players: string[];
}

export interface RosterList extends ImportReport {
	roster: ImportedRoster;
}

const NAME_SEPARATOR = /[\t,;]| (?:and|et) /g;
const CHANNEL_SHIFTS = [16, 8, 0];

/** One line has a player per cell. Several lines have a player each, in one or more cells. */
function readRosterTable(source: ImportSource, options: TableOptions): ImportReport {
	const isSingleLine =
		typeof source === "string" &&
		!LINE_BREAK.test(source.trim().replaceAll("\r", "\n")) &&
		readJson(source) === null;
	const rosterSource = isSingleLine ? source.replace(NAME_SEPARATOR, "\n") : source;
	return createReport(rosterSource, "roster", options);
}

function getPlayerName(table: Table, row: GridRow): string {
	if (row.exclusion) return "";
	const name = parseText(`${getCell(table, row, "name")} ${getCell(table, row, "lastName")}`);
	return isTeamRole(name) ? "" : name;
}

function findNearestTeamColour(argbColour: number): string {
	const distances = TEAM_COLOURS.map(({ fill }) => {
		const rgbColour = Number.parseInt(fill.slice(1), 16);
		return Math.hypot(
			...CHANNEL_SHIFTS.map(
				(shift) => ((argbColour >> shift) & 0xff) - ((rgbColour >> shift) & 0xff),
			),
		);
	});
	return (TEAM_COLOURS[distances.indexOf(Math.min(...distances))] ?? TEAM_COLOURS[0]).fill;
}

/** Reads the team of `source`. docs/FILE-FORMATS.md describes the accepted forms. */
export function parseRosterList(source: ImportSource, options: TableOptions = {}): RosterList {
	const report = readRosterTable(source, options);
	const players: string[] = [];
	for (const row of report.table.rows) {
		const playerName = getPlayerName(report.table, row);
		// A heading such as "Players:" cannot be a name, so it is skipped rather than refused.
		const exclusion = row.exclusion === "missing_theme" ? undefined : row.exclusion;
		if (playerName === "") reportRow(report, row, exclusion ?? "skipped");
		else if (playerName.length > MAX_TEXT_LENGTH.personName)
			reportRow(report, row, "name_too_long");
		else players.push(playerName);
	}

	const { name = "", argbColour } = report.table.owner ?? {};
	const roster = {
		name: truncateText(parseText(name), MAX_TEXT_LENGTH.teamName) || null,
		colour: argbColour === undefined ? null : findNearestTeamColour(argbColour),
		players,
	};
	return { ...report, roster };
}

/** Returns the names that were typed or pasted in a field, repeated and over-long ones included. */
export function parseRoster(text: string): string[] {
	const { table } = readRosterTable(text, {});
	return table.rows.map((row) => getPlayerName(table, row)).filter(Boolean);
}
