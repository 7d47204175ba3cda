import { getDuplicateKey } from "./text";

export function includesName(names: readonly string[], name: string): boolean {
	const key = getDuplicateKey(name);
	return names.some((other) => getDuplicateKey(other) === key);
}

/** Returns `name`, or the first of "name 2", "name 3"… that `takenNames` lacks, within `maxLength`. */
export function createDistinctName(
	name: string,
	takenNames: readonly string[],
	maxLength: number,
): string {
	let candidate = name.slice(0, maxLength).trim();
	for (let nameNumber = 2; includesName(takenNames, candidate); nameNumber += 1) {
		const suffix = ` ${nameNumber}`;
		candidate = name.slice(0, maxLength - suffix.length).trim() + suffix;
	}
	return candidate;
}
