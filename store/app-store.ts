import { createStore, type StoreApi } from "zustand/vanilla";
import type { ThemeDraw } from "@/domain/quick-improv/draw";
import type { Message } from "@/i18n/message";
import type { Match } from "@/models/match";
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
}

export type ExportKind =
	"recapPdf" | "recapText" | "programmePdf" | "programmeText" | "themes" | "backup";

/** State that a restart discards. */
interface TransientState {
	/** The first notice is the one on screen. */
	notices: Notice[];
	hasSaveFailed: boolean;
	activeExport: ExportKind | null;
	quickDraw: ThemeDraw | null;
	finishedRun: FinishedRun | null;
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
		previousMatch: null,
		previousBank: null,
	}));
	return { ...store, services };
}
