import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";
import type { RandomSource } from "@/models/random-source";

/** Returns a RandomSource that repeats the same draws and UUID-shaped ids for the same `seed`. */
export function createSeededRandomSource(seed: number): RandomSource {
	const generator = mersenne(seed);
	const drawIndex = (count: number): number => uniformInt(generator, 0, count - 1);
	return {
		drawIndex,
		createId: () =>
			"xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => drawIndex(16).toString(16)),
	};
}
