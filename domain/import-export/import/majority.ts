/** Returns true when more than half of `items` satisfy `predicate`. */
export function hasMajority<Item>(
	items: readonly Item[],
	predicate: (item: Item) => boolean,
): boolean {
	return items.filter(predicate).length > items.length / 2;
}
