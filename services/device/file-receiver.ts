import { Directory, File, Paths } from "expo-file-system";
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

/** iOS copies each opened file into this directory, and never deletes it. */
function clearInbox(): void {
	const inbox = new Directory(Paths.document, "Inbox");
	if (!inbox.exists) return;
	for (const file of inbox.list()) file.delete();
}

export function createDeviceFileReceiver(): FileReceiver {
	return {
		subscribeToFiles(listener) {
			function handleUrl(url: string): void {
				if (FILE_URL_PATTERN.test(url)) listener(createLazyFile(url));
			}

			// A restart after a crash reads the initial URL again, so its file stays until the next launch.
			ignoreRejection(Linking.getInitialURL().then((url) => (url ? handleUrl(url) : clearInbox())));
			const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
			return () => subscription.remove();
		},
	};
}
