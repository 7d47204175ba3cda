import { createSeededRandomSource } from "@/dev/seeded-random-source";
import type { SoundEvent } from "@/models/sound";
import { EMPTY_STORED_DATA, type StoredData } from "@/models/stored-data";
import type { BackgroundPlaybackRequest } from "@/services/audio-player";
import type { PickedFile } from "@/services/file-picker";
import type { HapticKind } from "@/services/haptics";
import type { PhotoPickResult } from "@/services/photo-picker";
import type { Services } from "@/services/services";
import { createKeyValueRepository } from "@/services/storage/key-value-repository";
import { createFakeKeyValueStore, type FakeKeyValueStore } from "./fake-key-value-store";

/** What the fake services recorded, and what they answer next. It outlives a restart of the app. */
export interface FakeDevice {
	storage: FakeKeyValueStore;
	languageCodes: string[];
	isInForeground: boolean;
	foregroundListeners: Set<() => void>;
	announcements: string[];
	playedSounds: SoundEvent[];
	playedVolumes: number[];
	shouldRejectSounds: boolean;
	/** null while there is no background playback. */
	backgroundPlayback: BackgroundPlaybackRequest | null;
	haptics: HapticKind[];
	keepAwakeLockCount: number;
	/** A PDF is recorded as its HTML. */
	sharedFiles: { fileName: string; content: string }[];
	shouldRejectShares: boolean;
	nextFile: PickedFile | null;
	fileListeners: Set<(file: PickedFile) => void>;
	nextPhoto: PhotoPickResult;
	pendingPhoto: PhotoPickResult;
	/** Base64 by file name. */
	photos: Map<string, string>;
}

export function createFakeDevice(overrides: Partial<FakeDevice> = {}): FakeDevice {
	return {
		storage: createFakeKeyValueStore(),
		languageCodes: ["en"],
		isInForeground: true,
		foregroundListeners: new Set(),
		announcements: [],
		playedSounds: [],
		playedVolumes: [],
		shouldRejectSounds: false,
		backgroundPlayback: null,
		haptics: [],
		keepAwakeLockCount: 0,
		sharedFiles: [],
		shouldRejectShares: false,
		nextFile: null,
		fileListeners: new Set(),
		nextPhoto: { status: "cancelled" },
		pendingPhoto: { status: "cancelled" },
		photos: new Map(),
		...overrides,
	};
}

/** Returns a new fake device whose storage holds `data`. */
export async function createDeviceWithData(
	data: Partial<StoredData>,
	overrides: Partial<FakeDevice>,
): Promise<FakeDevice> {
	const device = createFakeDevice(overrides);
	await createKeyValueRepository(device.storage).saveData({ ...EMPTY_STORED_DATA, ...data });
	return device;
}

export function createFakeServices(device: FakeDevice): Services {
	async function shareFile(fileName: string, content: string): Promise<void> {
		if (device.shouldRejectShares) throw new Error(`share of ${fileName} rejected`);
		device.sharedFiles.push({ fileName, content });
	}

	return {
		appHost: {
			isInForeground: () => device.isInForeground,
			subscribeToForeground(listener) {
				device.foregroundListeners.add(listener);
				return () => device.foregroundListeners.delete(listener);
			},
			getLanguageCodes: () => device.languageCodes,
			announceText: (text) => device.announcements.push(text),
			setNativeAppearance() {},
			hideSplashScreen() {},
			setRootBackground() {},
		},
		audioPlayer: {
			async playSound(event, volume) {
				if (device.shouldRejectSounds) throw new Error(`sound ${event} rejected`);
				device.playedSounds.push(event);
				device.playedVolumes.push(volume);
			},
			startBackgroundPlayback(request) {
				device.backgroundPlayback = request;
				return () => {
					device.backgroundPlayback = null;
				};
			},
		},
		fileExporter: {
			shareText: (baseName, fileType, text) => shareFile(`${baseName}.${fileType}`, text),
			sharePdf: (baseName, html) => shareFile(`${baseName}.pdf`, html),
		},
		filePicker: { pickFile: async () => device.nextFile },
		fileReceiver: {
			subscribeToFiles(listener) {
				device.fileListeners.add(listener);
				return () => device.fileListeners.delete(listener);
			},
		},
		haptics: { triggerHaptic: (kind) => device.haptics.push(kind) },
		keepAwake: {
			acquireLock() {
				device.keepAwakeLockCount += 1;
				return () => {
					device.keepAwakeLockCount -= 1;
				};
			},
		},
		photoPicker: {
			pickPhoto: async () => device.nextPhoto,
			getPendingPhoto: async () => device.pendingPhoto,
			async openSystemSettings() {},
		},
		photoStore: {
			writePhoto: async (fileName, imageBase64) => void device.photos.set(fileName, imageBase64),
			readPhoto: async (fileName) => device.photos.get(fileName) ?? null,
			getPhotoUri: (fileName) =>
				device.photos.has(fileName) ? `file:///photos/${fileName}` : null,
			deletePhoto: async (fileName) => void device.photos.delete(fileName),
		},
		// The seed differs after a restart, so that new ids do not repeat stored ones.
		randomSource: createSeededRandomSource(device.storage.writes.length),
		repository: createKeyValueRepository(device.storage),
	};
}
