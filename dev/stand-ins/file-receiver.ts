import type { FileReceiver } from "@/services/file-receiver";
import { toPickedFile } from "./file-picker";

/** Dropping a file on the page stands in for opening it from another app. */
export function createBrowserFileReceiver(): FileReceiver {
	return {
		subscribeToFiles(listener) {
			function handleDrop(event: DragEvent): void {
				const file = event.dataTransfer?.files[0];
				if (!file) return;
				event.preventDefault();
				listener(toPickedFile(file));
			}

			const controller = new AbortController();
			const options = { signal: controller.signal };
			window.addEventListener("dragover", (event) => event.preventDefault(), options);
			window.addEventListener("drop", handleDrop, options);
			return () => controller.abort();
		},
	};
}
