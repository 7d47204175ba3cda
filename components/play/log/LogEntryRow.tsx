import type { ReactNode } from "react";
import type { LogEntry } from "@/domain/play/log";
import type { Match } from "@/models/match";
import { CardResultRow } from "./CardResultRow";
import { FoulRow } from "./FoulRow";

interface LogEntryRowProps {
	match: Match;
	entry: LogEntry;
	onPress?: () => void;
}

export function LogEntryRow({ entry, ...rowProps }: LogEntryRowProps): ReactNode {
	return entry.kind === "card" ? (
		<CardResultRow {...rowProps} card={entry.card} />
	) : (
		<FoulRow {...rowProps} outcome={entry.outcome} />
	);
}
