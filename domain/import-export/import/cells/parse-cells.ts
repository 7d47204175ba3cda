import { getSearchKey } from "@/domain/text";
import type { Nature } from "@/models/fields";
import { RANGES } from "@/models/limits";
import { parseNatureHeading, parsePeriodHeading } from "./headings";

/** A no-break space that keeps French punctuation with its word, or any other run of white space. */
const SPACING = /((?<=«)[\u00a0\u202f](?=\S)|[\u00a0\u202f](?=[?!:;»%]))|\s+/g;

const NO_CATEGORY = /^(l|aucune?|none|#?n\/a|[-–—/])?$/i;
const UNLIMITED_PLAYERS = /^(ill\.?|illim\.?|illimitee?s?|unlimited|any|∞|[-–—/])$/;
const PLAYER_COUNT =
	/^(\d{1,2})(?:[.,]0+)?(?: ?(?:j\.?|joueu(?:r|se)s?|players?))?(?: ?(?:\/|par|per) ?(?:eq\.?|equipe|team))?$/;
const TEAM_ROLE =
	/^(capitaine|captain|cap\.|assistante?([ -]cap\w+)?|joueu(r|se)|player|coach|entraineu(r|se)|remplacante?|substitute?)s?$/;
const PERIOD_NUMBER = /^p? ?(\d)(?:[.,]0+|st|nd|rd|th|e|re|ere|eme)?$/;

/** Returns `cell` on one line, with single spaces. "?" and "»" keep their no-break space. */
export function parseText(cell: string): string {
	return cell.replace(SPACING, (_space, noBreakSpace?: string) => noBreakSpace ?? " ").trim();
}

export function parseNature(cell: string): Nature | null {
	if (/^(m|mix)\.?$/i.test(cell)) return "mixed";
	if (/^(c|comp)\.?$/i.test(cell)) return "compared";
	return parseNatureHeading(cell);
}

/** Returns true for an empty cell, and for one such as "-" or "N/A" that stands for no category. */
export function isCategoryPlaceholder(cell: string): boolean {
	return NO_CATEGORY.test(cell);
}

/** Returns the players per team, where 0 is unlimited, or null when `cell` has other words. */
export function parsePlayerCount(cell: string): number | null {
	if (cell === "") return 0;
	const key = getSearchKey(cell);
	if (UNLIMITED_PLAYERS.test(key)) return 0;
	const playerCount = Number(PLAYER_COUNT.exec(key)?.[1]);
	return playerCount <= RANGES.players.max ? playerCount : null;
}

/** Returns true for what a roster lists beside a name: "Capitaine", "Coach". */
export function isTeamRole(cell: string): boolean {
	return TEAM_ROLE.test(getSearchKey(cell));
}

export function parsePeriod(cell: string): number | null {
	return Number(PERIOD_NUMBER.exec(getSearchKey(cell))?.[1]) || parsePeriodHeading(cell);
}

/** Returns at most `maxLength` characters, without half of a surrogate pair or a space before the ellipsis. */
export function truncateText(text: string, maxLength: number): string {
	if (text.length <= maxLength) return text;
	return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff ]$/, "")}…`;
}
