import { createKeyValueRepository } from "@/services/storage/key-value-repository";
import { createFakeKeyValueStore, type FakeKeyValueStore } from "./fakes/fake-key-value-store";

/** Returns what a launch reads from a storage that received only `writes`. */
export async function loadAfterWrites(writes: FakeKeyValueStore["writes"]) {
	const storage = createFakeKeyValueStore();
	for (const { key, value } of writes) {
		await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
	}
	const { data, problems } = await createKeyValueRepository(storage).loadData();
	return { matches: Object.values(data.matchesById), problems };
}
