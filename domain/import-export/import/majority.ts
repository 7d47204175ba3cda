/** Returns true when more than half of `items` satisfy `predicate`. */
export function hasMajority<Item>(
	items: readonly Item[],
	predicate: (item: Item) => boolean,
): boolean {
	return items.filter(predicate).length > items.length / 2;
}

/** Returns the middle one of `values`, or the greater of the middle two. */
export function getMedian(values: readonly number[]): number | undefined {
	return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}
