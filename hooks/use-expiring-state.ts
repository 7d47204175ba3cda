import { useEffect, useState } from "react";

interface ExpiringEntry<Value> {
	value: Value;
	expiresAtMs: number;
}

/** Like `useState`, with an entry that becomes null `durationMs` after its value was last set. */
export function useExpiringState<Value>(
	initialValue: Value | null,
	durationMs: number,
): [ExpiringEntry<Value> | null, (value: Value | null) => void] {
	function createEntry(value: Value | null): ExpiringEntry<Value> | null {
		return value === null ? null : { value, expiresAtMs: Date.now() + durationMs };
	}

	const [entry, setEntry] = useState(() => createEntry(initialValue));
	useEffect(() => {
		if (!entry) return;
		const timeoutId = setTimeout(() => setEntry(null), durationMs);
		return () => clearTimeout(timeoutId);
	}, [entry, durationMs]);

	return [entry, (value) => setEntry(createEntry(value))];
}
