import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "../services";
import { createKeyValueRepository } from "../storage/key-value-repository";
import { createDeviceAppHost } from "./app-host";
import { createDeviceAudioPlayer } from "./audio-player";
import { createDeviceFileExporter } from "./file-exporter";
import { createDeviceFilePicker } from "./file-picker";
import { createDeviceFileReceiver } from "./file-receiver";
import { createDeviceHaptics } from "./haptics";
import { createDeviceKeepAwake } from "./keep-awake";
import { createDevicePhotoPicker } from "./photo-picker";
import { createDevicePhotoStore } from "./photo-store";
import { createDeviceRandomSource } from "./random-source";

export function createDeviceServices(): Services {
	return {
		appHost: createDeviceAppHost(),
		audioPlayer: createDeviceAudioPlayer(),
		fileExporter: createDeviceFileExporter(),
		filePicker: createDeviceFilePicker(),
		fileReceiver: createDeviceFileReceiver(),
		haptics: createDeviceHaptics(),
		keepAwake: createDeviceKeepAwake(),
		photoPicker: createDevicePhotoPicker(),
		photoStore: createDevicePhotoStore(),
		randomSource: createDeviceRandomSource(),
		repository: createKeyValueRepository(AsyncStorage),
	};
}
