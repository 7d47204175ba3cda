/** Returns the items that satisfy `predicate`, or all of them when none does. */
export function preferItems<Item>(
	items: readonly Item[],
	predicate: (item: Item) => boolean,
): readonly Item[] {
	const preferredItems = items.filter(predicate);
	return preferredItems.length > 0 ? preferredItems : items;
}
