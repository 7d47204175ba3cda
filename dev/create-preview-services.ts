// Device adapters are imported one by one: create-device-services also loads native-only modules.
import { createDeviceKeepAwake } from "@/services/device/keep-awake";
import { createDevicePhotoPicker } from "@/services/device/photo-picker";
import { createDeviceRandomSource } from "@/services/device/random-source";
import type { Services } from "@/services/services";
import { createKeyValueRepository } from "@/services/storage/key-value-repository";
import type { KeyValueStore } from "@/services/storage/key-value-store";
import { createBrowserAppHost } from "./stand-ins/app-host";
import { createBrowserAudioPlayer } from "./stand-ins/audio-player";
import { createBrowserFileExporter } from "./stand-ins/file-exporter";
import { createBrowserFilePicker } from "./stand-ins/file-picker";
import { createBrowserFileReceiver } from "./stand-ins/file-receiver";
import { createBrowserHaptics } from "./stand-ins/haptics";
import { createBrowserPhotoStore } from "./stand-ins/photo-store";

export function createPreviewServices(keyValueStore: KeyValueStore): Services {
	return {
		appHost: createBrowserAppHost(),
		audioPlayer: createBrowserAudioPlayer(),
		fileExporter: createBrowserFileExporter(),
		filePicker: createBrowserFilePicker(),
		fileReceiver: createBrowserFileReceiver(),
		haptics: createBrowserHaptics(),
		keepAwake: createDeviceKeepAwake(),
		photoPicker: createDevicePhotoPicker(),
		photoStore: createBrowserPhotoStore(),
		randomSource: createDeviceRandomSource(),
		repository: createKeyValueRepository(keyValueStore),
	};
}
