import type { ImportKind } from "../grid/grid";

export const COLUMN_ROLES = {
	themes: ["theme", "category", "rule", "defaultDuration", "minPlayers", "hidden"],
	cards: ["nature", "theme", "players", "category", "duration", "period", "note"],
	roster: ["name", "lastName"],
} as const satisfies Record<ImportKind, readonly string[]>;

export type ColumnRole = (typeof COLUMN_ROLES)[ImportKind][number];
/** One entry for each column. A null column is not imported. */
export type ColumnRoles = (ColumnRole | null)[];

/** Each theme column gives a theme or a card, and note columns are joined. */
const REPEATABLE_ROLES: ColumnRoles = ["theme", "note"];

/** Gives `role` to one column, and takes it from any other unless several columns can have it. */
export function assignRole(
	roles: ColumnRoles,
	columnIndex: number,
	role: ColumnRole | null,
): ColumnRoles {
	return roles.map((currentRole, index) => {
		if (index === columnIndex) return role;
		return currentRole === role && !REPEATABLE_ROLES.includes(role) ? null : currentRole;
	});
}
