import { type Context, createContext, useContext } from "react";

/** Returns a context and a hook that reads it, and that throws outside the context's provider. */
export function createRequiredContext<Value>(
	contextName: string,
): [Context<Value | null>, () => Value] {
	const context = createContext<Value | null>(null);

	function useRequiredContext(): Value {
		const value = useContext(context);
		if (value === null) throw new Error(`${contextName} has no provider above this component`);
		return value;
	}

	return [context, useRequiredContext];
}
