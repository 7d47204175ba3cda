import { File, Paths } from "expo-file-system";
import { createDeviceFilePicker } from "./file-picker";

const picker = createDeviceFilePicker();

function mockPick(file: File | null): void {
	File.pickFileAsync = jest.fn().mockResolvedValue({ result: file, canceled: file === null });
}

function mockFilePick(): void {
	const file = new File(Paths.document, "Thèmes 2026.csv");
	file.writeSync(Uint8Array.of(0xe9, 0x74, 0xe9));
	mockPick(file);
}

describe("pickFile", () => {
	it("returns the size of the file", async () => {
		mockFilePick();

		expect(await picker.pickFile()).toMatchObject({ sizeBytes: 3 });
	});

	it.each([
		["primary:Download/cards.csv", "cards.csv"],
		["msf:31", undefined],
	])("returns for the document %j the name %j", async (name, expectedName) => {
		mockPick({ name } as File);

		expect((await picker.pickFile())?.name).toBe(expectedName);
	});

	it("reads the bytes without decoding them", async () => {
		mockFilePick();

		const pickedFile = await picker.pickFile();

		expect(await pickedFile?.readBytes()).toEqual(Uint8Array.of(0xe9, 0x74, 0xe9));
	});

	it("does not filter by MIME type", async () => {
		mockFilePick();

		await picker.pickFile();

		expect(File.pickFileAsync).toHaveBeenCalledWith();
	});

	it("returns null when the user cancels", async () => {
		mockPick(null);

		expect(await picker.pickFile()).toBeNull();
	});
});
