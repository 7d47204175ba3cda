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
