import { type ReactNode, useEffect } from "react";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { dismissFinishedRun } from "@/store/quick-improv/quick-run-actions";
import { PendingRunScreen } from "./PendingRunScreen";
import { RunScreen } from "./RunScreen";
import { SummaryScreen } from "./SummaryScreen";

/** What is on screen follows from the state of the run, so a restart needs no navigation history. */
export function TimerScreen(): ReactNode {
	const store = useAppStore();
	const run = useAppState((state) => state.quickRun);
	const pendingRun = useAppState((state) => state.pendingRun);
	const finishedRun = useAppState((state) => state.finishedRun);
	useEffect(() => () => dismissFinishedRun(store), [store]);

	if (run) return <RunScreen run={run} />;
	if (pendingRun) return <PendingRunScreen pendingRun={pendingRun} />;
	return finishedRun && <SummaryScreen finishedRun={finishedRun} />;
}
