import { getRandomValues, randomUUID } from "expo-crypto";
import type { RandomSource } from "@/models/random-source";

const UINT32_VALUE_COUNT = 2 ** 32;

function drawUint32(): number {
	return new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0);
}

function drawIndex(count: number): number {
	if (!Number.isInteger(count) || count < 1 || count > UINT32_VALUE_COUNT) {
		throw new RangeError(`count must be an integer in 1..2^32, received ${count}`);
	}
	// Rejection sampling: values past the last whole multiple of `count` would favour low indexes.
	const valueLimit = UINT32_VALUE_COUNT - (UINT32_VALUE_COUNT % count);
	let value = drawUint32();
	while (value >= valueLimit) value = drawUint32();
	return value % count;
}

export function createDeviceRandomSource(): RandomSource {
	return { drawIndex, createId: randomUUID };
}
