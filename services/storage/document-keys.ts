import type { CollectionName, StoredData } from "@/models/stored-data";

/** The key of each collection's document, or the key prefix of a collection with several documents. */
export const COLLECTION_KEYS: Record<CollectionName, string> = {
	settings: "kazoo/settings",
	categories: "kazoo/categories",
	themes: "kazoo/themes",
	recentThemeIds: "kazoo/recent-themes",
	quickOptions: "kazoo/quick-options",
	quickRun: "kazoo/quick-run",
	playerGroups: "kazoo/player-groups",
	cardBacks: "kazoo/card-backs",
	sessionsByMonth: "kazoo/sessions/",
	matchesById: "kazoo/matches/",
};

/** Categories precede the themes that refer to them, and a session precedes the removal of its run. */
export const WRITE_ORDER: readonly CollectionName[] = [
	"matchesById",
	"sessionsByMonth",
	"quickRun",
	"categories",
	"themes",
	"cardBacks",
	"playerGroups",
	"settings",
	"quickOptions",
	"recentThemeIds",
];

export function getKeyCollection(key: string): CollectionName | undefined {
	return WRITE_ORDER.find((collection) => key.startsWith(COLLECTION_KEYS[collection]));
}

/** Returns the value of each document of `data` by key, in write order. */
export function splitIntoDocuments(data: StoredData): Map<string, unknown> {
	const values = new Map<string, unknown>();
	for (const collection of WRITE_ORDER) {
		const key = COLLECTION_KEYS[collection];
		if (collection === "matchesById" || collection === "sessionsByMonth") {
			for (const [suffix, value] of Object.entries(data[collection]))
				values.set(key + suffix, value);
		} else {
			values.set(key, data[collection]);
		}
	}
	return values;
}
