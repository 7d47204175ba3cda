import { createStore, type StoreApi } from "zustand/vanilla";
import type { ThemeDraw } from "@/domain/quick-improv/draw";
import type { Message } from "@/i18n/message";
import type { Match, PlayPhase } from "@/models/match";
import type { QuickRun, SessionRecord } from "@/models/session";
import type { StoredData } from "@/models/stored-data";
import type { ThemeBank } from "@/models/theme";
import type { Services } from "@/services/services";

export interface Notice {
	id: string;
	/** One line each. */
	messages: Message[];
	undo?: () => void;
	/** Identifies the data that the notice is about. The next change of that data removes the notice. */
	subjectId?: string;
	/** Keeps the text, without its Undo, after the next change of the subject. */
	outlivesUndo?: boolean;
}

export interface FinishedRun {
	session: SessionRecord;
	run: QuickRun;
	/** True until the first write of `session` has succeeded or failed. */
	isSaving: boolean;
}

/** A turn of a match that reached its deadline, which a banner reports on other screens. */
export interface ElapsedTurn {
	matchId: string;
	nextPhase: PlayPhase;
}

export type ExportKind =
	| "recapPdf"
	| "recapText"
	| "programmePdf"
	| "programmeText"
	| "themes"
	| "season"
	| "backup"
	| "matchFile";

/** State that a restart discards. */
interface TransientState {
	/** The first notice is the one on screen. */
	notices: Notice[];
	hasSaveFailed: boolean;
	activeExport: ExportKind | null;
	quickDraw: ThemeDraw | null;
	finishedRun: FinishedRun | null;
	elapsedTurn: ElapsedTurn | null;
	/** The values that Undo restores. */
	previousMatch: Match | null;
	previousBank: ThemeBank | null;
}

export interface AppState extends StoredData, TransientState {}

/** The first parameter of every action. */
export interface AppStore extends StoreApi<AppState> {
	services: Services;
}

export function createAppStore(data: StoredData, services: Services): AppStore {
	const store = createStore<AppState>(() => ({
		...data,
		notices: [],
		hasSaveFailed: false,
		activeExport: null,
		quickDraw: null,
		finishedRun: null,
		elapsedTurn: null,
		previousMatch: null,
		previousBank: null,
	}));
	return { ...store, services };
}
