import { createStore, type StoreApi } from "zustand/vanilla";
import { EMPTY_SCENE_DRAFT, type SceneDraft } from "@/domain/quick-improv/quick-scene";
import type { Message } from "@/i18n/message";
import type { Countdown } from "@/models/countdown";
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

/** The run that Keep going starts when `countdown` ends. */
export interface PendingRun {
	countdown: Countdown;
	/** The run whose next turn starts; null when the scene of `sceneDraft` does. */
	continuedRun: QuickRun | null;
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
	sceneDraft: SceneDraft;
	pendingRun: PendingRun | null;
	finishedRun: FinishedRun | null;
	elapsedTurn: ElapsedTurn | null;
	/** The values that Undo restores. */
	previousMatch: Match | null;
	previousBank: ThemeBank | null;
	previousRun: QuickRun | null;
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
		sceneDraft: EMPTY_SCENE_DRAFT,
		pendingRun: null,
		finishedRun: null,
		elapsedTurn: null,
		previousMatch: null,
		previousBank: null,
		previousRun: null,
	}));
	return { ...store, services };
}
