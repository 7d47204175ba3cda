import { File } from "expo-file-system";
import { Linking } from "react-native";
import type { PickedFile } from "../file-picker";
import type { FileReceiver } from "../file-receiver";
import { ignoreRejection } from "./ignore-rejection";

/** iOS passes a file URL and Android a content URL. A development build has links of its own. */
const FILE_URL_PATTERN = /^(file|content):/;

/** `File` throws for a URL that it cannot read, so it is created where the caller reads. */
function createLazyFile(url: string): PickedFile {
	return {
		get sizeBytes() {
			return new File(url).size;
		},
		readBytes: () => new File(url).bytes(),
	};
}

export function createDeviceFileReceiver(): FileReceiver {
	return {
		subscribeToFiles(listener) {
			function handleUrl(url: string | null | undefined): void {
				if (url && FILE_URL_PATTERN.test(url)) listener(createLazyFile(url));
			}

			ignoreRejection(Linking.getInitialURL().then(handleUrl));
			const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
			return () => subscription.remove();
		},
	};
}
