import type { Language } from "@/i18n/language";
import type { StoredData } from "@/models/stored-data";
import { createKeyValueRepository } from "@/services/storage/key-value-repository";
import type { KeyValueStore } from "@/services/storage/key-value-store";
import { createDemoData } from "./demo-data";
import { createLongTextData } from "./long-text-data";
import { createShowNightData } from "./show-night-data";
import { createSizedData } from "./sized-data";

const SAMPLES: Record<string, (language: Language) => StoredData> = {
	demo: createDemoData,
	"long-text": createLongTextData,
	"show-night": createShowNightData,
	starter: (language) =>
		createSizedData(language, { themeCount: 0, sessionCount: 0, matchCount: 0 }),
	typical: (language) =>
		createSizedData(language, { themeCount: 500, sessionCount: 1000, matchCount: 50 }),
	large: (language) =>
		createSizedData(language, { themeCount: 5000, sessionCount: 10_000, matchCount: 500 }),
};

/** Replaces the content of `keyValueStore` with the sample `sampleName`. */
export async function storeSample(
	sampleName: string,
	language: Language,
	keyValueStore: KeyValueStore,
): Promise<void> {
	const createData = SAMPLES[sampleName];
	if (!createData)
		throw new RangeError(
			`sample must be one of ${Object.keys(SAMPLES).join(", ")}, received ${sampleName}`,
		);

	for (const key of await keyValueStore.getAllKeys()) await keyValueStore.removeItem(key);
	await createKeyValueRepository(keyValueStore).saveData(createData(language));
}
