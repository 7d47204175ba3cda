/** Compares two JSON-compatible objects field by field, whatever the order of their keys. */
export function hasEqualFields<Value extends object>(first: Value, second: Value): boolean {
	const fieldNames = Object.keys({ ...first, ...second }) as (keyof Value)[];
	return fieldNames.every((name) => JSON.stringify(first[name]) === JSON.stringify(second[name]));
}
