import type { FilePicker, PickedFile } from "@/services/file-picker";

async function chooseFile(): Promise<File | undefined> {
	const input = document.createElement("input");
	input.type = "file";
	input.hidden = true;
	document.body.append(input);
	await new Promise((resolve) => {
		input.addEventListener("change", resolve);
		input.addEventListener("cancel", resolve);
		input.click();
	});
	input.remove();
	return input.files?.[0];
}

export function toPickedFile(file: File): PickedFile {
	return {
		name: file.name,
		sizeBytes: file.size,
		readBytes: async () => new Uint8Array(await file.arrayBuffer()),
	};
}

export function createBrowserFilePicker(): FilePicker {
	return {
		async pickFile() {
			const file = await chooseFile();
			return file ? toPickedFile(file) : null;
		},
	};
}
