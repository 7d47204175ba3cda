import type { RandomSource } from "@/models/random-source";
import type { AppHost } from "./app-host";
import type { AudioPlayer } from "./audio-player";
import type { FileExporter } from "./file-exporter";
import type { FilePicker } from "./file-picker";
import type { FileReceiver } from "./file-receiver";
import type { Haptics } from "./haptics";
import type { KeepAwake } from "./keep-awake";
import type { PhotoPicker } from "./photo-picker";
import type { PhotoStore } from "./photo-store";
import type { Repository } from "./repository";

/** Every device capability that the app uses. An entry point passes them to `<App services>`. */
export interface Services {
	appHost: AppHost;
	audioPlayer: AudioPlayer;
	fileExporter: FileExporter;
	filePicker: FilePicker;
	fileReceiver: FileReceiver;
	haptics: Haptics;
	keepAwake: KeepAwake;
	photoPicker: PhotoPicker;
	photoStore: PhotoStore;
	randomSource: RandomSource;
	repository: Repository;
}
