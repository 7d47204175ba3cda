import type { ReactNode } from "react";
import type { LogEntry } from "@/domain/play/log";
import type { Match } from "@/models/match";
import { CardResultRow } from "./CardResultRow";
import { FoulRow } from "./FoulRow";

interface LogEntryRowProps {
	match: Match;
	entry: LogEntry;
	onPress?: (entryId: string) => void;
}

export function LogEntryRow({ match, entry, onPress }: LogEntryRowProps): ReactNode {
	const entryId = entry.id;
	const handlePress = onPress && (() => onPress(entryId));
	return entry.kind === "card" ? (
		<CardResultRow match={match} onPress={handlePress} card={entry.card} />
	) : (
		<FoulRow match={match} onPress={handlePress} outcome={entry.outcome} />
	);
}
