import type { CollectionName, StoredData } from "@/models/stored-data";

/** The key of each collection's document, or the key prefix of a collection with several documents. */
export const COLLECTION_KEYS: Record<CollectionName, string> = {
	settings: "kazoo/settings",
	categories: "kazoo/categories",
	themes: "kazoo/themes",
	recentThemeIds: "kazoo/recent-themes",
	quickOptions: "kazoo/quick-options",
	quickRun: "kazoo/quick-run",
	cardBacks: "kazoo/card-backs",
	sessionsByMonth: "kazoo/sessions/",
	matchesById: "kazoo/matches/",
};

export interface StoredDocument {
	collection: CollectionName;
	value: unknown;
}

/** Categories precede the themes that refer to them, and a session precedes the removal of its run. */
export const WRITE_ORDER: readonly CollectionName[] = [
	"matchesById",
	"sessionsByMonth",
	"quickRun",
	"categories",
	"themes",
	"cardBacks",
	"settings",
	"quickOptions",
	"recentThemeIds",
];

/** Returns the documents of `data` by key, in write order. */
export function splitIntoDocuments(data: StoredData): Map<string, StoredDocument> {
	const documents = new Map<string, StoredDocument>();
	for (const collection of WRITE_ORDER) {
		const key = COLLECTION_KEYS[collection];
		if (collection === "matchesById" || collection === "sessionsByMonth") {
			for (const [suffix, value] of Object.entries(data[collection])) {
				documents.set(key + suffix, { collection, value });
			}
		} else {
			documents.set(key, { collection, value: data[collection] });
		}
	}
	return documents;
}
