// While a document is unread, its changes go to the same key in a pending layer. A pending document
// can be unread too, so layers are numbered from 1. The main documents are layer 0.

const PENDING_KEY_PATTERN = /^kazoo-pending\/(\d+)\//;

function getLayerPrefix(layerNumber: number): string {
	return layerNumber === 0 ? "" : `kazoo-pending/${layerNumber}/`;
}

export function isPendingKey(key: string): boolean {
	return PENDING_KEY_PATTERN.test(key);
}

export function getMainKey(pendingKey: string): string {
	return pendingKey.replace(PENDING_KEY_PATTERN, "");
}

/** Returns the key prefixes of the layers that `pendingKeys` are in, in ascending order. */
export function listLayerPrefixes(pendingKeys: readonly string[]): string[] {
	const layerNumbers = pendingKeys.map((key) => Number(PENDING_KEY_PATTERN.exec(key)?.[1]));
	return [...new Set(layerNumbers)].sort((first, second) => first - second).map(getLayerPrefix);
}

/** Returns the key of `mainKey` in the first layer where it is not one of `unreadKeys`. */
export function getWritableKey(mainKey: string, unreadKeys: ReadonlySet<string>): string {
	let layerNumber = 0;
	while (unreadKeys.has(getLayerPrefix(layerNumber) + mainKey)) layerNumber += 1;
	return getLayerPrefix(layerNumber) + mainKey;
}
