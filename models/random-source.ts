export interface RandomSource {
	/** Returns a uniformly distributed integer in 0..count - 1. */
	drawIndex(count: number): number;
	createId(): string;
}
