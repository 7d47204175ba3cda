/** Caches `compute` by the identity of its argument, which must be immutable. */
export function memoizeByReference<Input extends object, Output extends object>(
	compute: (input: Input) => Output,
): (input: Input) => Output {
	const cache = new WeakMap<Input, Output>();
	return (input) => {
		const output = cache.get(input) ?? compute(input);
		cache.set(input, output);
		return output;
	};
}

/** Caches `compute` by its argument until the app closes, so the arguments must be stored data. */
export function memoizeByText(compute: (text: string) => string): (text: string) => string {
	const cache = new Map<string, string>();
	return (text) => {
		const cachedOutput = cache.get(text);
		if (cachedOutput !== undefined) return cachedOutput;
		const output = compute(text);
		cache.set(text, output);
		return output;
	};
}
