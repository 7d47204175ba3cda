import type { Services } from "@/services/services";
import { COLLECTION_KEYS } from "@/services/storage/document-keys";
import type { KeyValueStore } from "@/services/storage/key-value-store";

interface FaultTarget {
	services: Services;
	keyValueStore: KeyValueStore;
}

const rejectCall = (): Promise<never> => Promise.reject(new Error("injected fault"));
const suspendCall = (): Promise<never> => new Promise(() => {});

/** Replaces the first `text` in the first document whose key starts with `keyPrefix`. */
async function replaceStoredText(
	store: KeyValueStore,
	keyPrefix: string,
	text: string,
	replacement: string,
): Promise<void> {
	const key = (await store.getAllKeys()).find((storedKey) => storedKey.startsWith(keyPrefix));
	const document = key && (await store.getItem(key));
	if (document) await store.setItem(key, document.replace(text, replacement));
}

/** Each fault reaches a state that a working browser never shows. */
const FAULTS: Record<string, (target: FaultTarget) => void | Promise<void>> = {
	"failed-write": ({ keyValueStore }) => {
		keyValueStore.setItem = rejectCall;
		keyValueStore.multiSet = rejectCall;
	},
	"failed-read": ({ keyValueStore }) => {
		const { getItem } = keyValueStore;
		keyValueStore.multiGet = rejectCall;
		keyValueStore.getItem = (key) => (key === COLLECTION_KEYS.themes ? rejectCall() : getItem(key));
	},
	"failed-storage": ({ keyValueStore }) => {
		keyValueStore.getAllKeys = rejectCall;
	},
	"corrupt-data": async ({ keyValueStore }) => {
		await keyValueStore.setItem(COLLECTION_KEYS.categories, '{"formatVersion":1,"da');
		await replaceStoredText(keyValueStore, COLLECTION_KEYS.themes, '"text":', '"lost":');
		await replaceStoredText(keyValueStore, COLLECTION_KEYS.matchesById, '"rules":', '"lost":');
	},
	"newer-data": ({ keyValueStore }) =>
		keyValueStore.setItem(COLLECTION_KEYS.themes, '{"formatVersion":99}'),
	"failed-export": ({ services }) => {
		services.fileExporter = { shareText: rejectCall, sharePdf: rejectCall };
	},
	"pending-files": ({ services }) => {
		services.fileExporter = { shareText: suspendCall, sharePdf: suspendCall };
		services.filePicker = { pickFile: suspendCall };
	},
	"failed-sound": ({ services }) => {
		services.audioPlayer.playSound = rejectCall;
	},
	"failed-background": ({ services }) => {
		services.audioPlayer.startBackgroundPlayback = ({ onError }) => {
			const timeoutId = setTimeout(onError);
			return () => clearTimeout(timeoutId);
		};
	},
	"denied-photos": ({ services }) => {
		services.photoPicker.pickPhoto = async () => ({ status: "denied", canAskAgain: false });
	},
	"timer-crash": ({ services }) => {
		services.keepAwake.acquireLock = () => {
			throw new Error("injected fault");
		};
	},
};

export async function injectFault(faultName: string, target: FaultTarget): Promise<void> {
	const applyFault = FAULTS[faultName];
	if (!applyFault)
		throw new RangeError(
			`fault must be one of ${Object.keys(FAULTS).join(", ")}, received ${faultName}`,
		);
	await applyFault(target);
}
