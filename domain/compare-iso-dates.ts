/** Orders ISO dates and timestamps from oldest to newest. */
export function compareIsoDates(first: string, second: string): number {
	if (first === second) return 0;
	return first < second ? -1 : 1;
}
