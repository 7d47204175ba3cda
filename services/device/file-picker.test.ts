import { File, Paths } from "expo-file-system";
import { createDeviceFilePicker } from "./file-picker";

const picker = createDeviceFilePicker();

function mockPick(file: File | null): void {
	File.pickFileAsync = jest.fn().mockResolvedValue({ result: file, canceled: file === null });
}

function mockIosPick(): void {
	const file = new File(Paths.document, "Thèmes 2026.csv");
	file.writeSync(Uint8Array.of(0xe9, 0x74, 0xe9));
	mockPick(file);
}

/** Android returns a content URI, and names a copy after the document's display name. */
function mockAndroidPick(displayName: string, sizeBytes: number): File {
	const file = new File("content://com.android.providers.downloads.documents/document/msf%3A42");
	jest.spyOn(file, "size", "get").mockReturnValue(sizeBytes);
	jest.spyOn(file, "copy").mockImplementation(async (directory) => {
		new File(directory, displayName).create();
	});
	mockPick(file);
	return file;
}

afterEach(() => {
	jest.restoreAllMocks();
});

describe("pickFile", () => {
	it("returns the name and size of the file", async () => {
		mockIosPick();

		expect(await picker.pickFile()).toMatchObject({ name: "Thèmes 2026.csv", sizeBytes: 3 });
	});

	it("reads the bytes without decoding them", async () => {
		mockIosPick();

		const pickedFile = await picker.pickFile();

		expect(await pickedFile?.readBytes()).toEqual(Uint8Array.of(0xe9, 0x74, 0xe9));
	});

	it("does not filter by MIME type", async () => {
		mockIosPick();

		await picker.pickFile();

		expect(File.pickFileAsync).toHaveBeenCalledWith();
	});

	it("returns null when the user cancels", async () => {
		mockPick(null);

		expect(await picker.pickFile()).toBeNull();
	});
});

describe("pickFile with an Android content URI", () => {
	it("returns the display name instead of the document id", async () => {
		mockAndroidPick("themes.csv", 120);

		expect(await picker.pickFile()).toMatchObject({ name: "themes.csv", sizeBytes: 120 });
	});

	it("leaves no copy in the cache directory", async () => {
		mockAndroidPick("themes.csv", 120);

		await picker.pickFile();

		expect(Paths.cache.list()).toEqual([]);
	});

	it("ignores a copy left by an interrupted pick", async () => {
		new File(Paths.cache, "picked-file", "earlier.txt").create({ intermediates: true });
		mockAndroidPick("themes.csv", 120);

		expect(await picker.pickFile()).toMatchObject({ name: "themes.csv" });
	});

	it("does not copy a file that is too large to import", async () => {
		const file = mockAndroidPick("show.mp4", 50_000_001);

		await picker.pickFile();

		expect(file.copy).not.toHaveBeenCalled();
	});
});
