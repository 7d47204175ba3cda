import type { FileReceiver } from "@/services/file-receiver";

/** Dropping a file on the page stands in for opening it from another app. */
export function createBrowserFileReceiver(): FileReceiver {
	return {
		subscribeToFiles(listener) {
			function handleDrop(event: DragEvent): void {
				const file = event.dataTransfer?.files[0];
				if (!file) return;
				event.preventDefault();
				listener({
					sizeBytes: file.size,
					readBytes: async () => new Uint8Array(await file.arrayBuffer()),
				});
			}

			const controller = new AbortController();
			const options = { signal: controller.signal };
			window.addEventListener("dragover", (event) => event.preventDefault(), options);
			window.addEventListener("drop", handleDrop, options);
			return () => controller.abort();
		},
	};
}
