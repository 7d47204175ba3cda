import { Directory, File, Paths } from "expo-file-system";
import { createDevicePhotoStore } from "./photo-store";

const JPEG_BASE64 = "/9j/4A==";
const store = createDevicePhotoStore();

afterEach(() => {
	jest.restoreAllMocks();
	for (const entry of Paths.document.list()) entry.delete();
});

describe("writePhoto", () => {
	it("writes the decoded bytes to the document directory", async () => {
		await store.writePhoto("back.jpg", JPEG_BASE64);

		const file = new File("file:///mock/document/card-backs/back.jpg");
		expect(file.bytesSync()).toEqual(Uint8Array.of(0xff, 0xd8, 0xff, 0xe0));
	});

	it("replaces a photo of the same name", async () => {
		await store.writePhoto("back.jpg", "AAAAAAAA");

		await store.writePhoto("back.jpg", JPEG_BASE64);

		expect(await store.readPhoto("back.jpg")).toBe("/9j/4A==");
	});

	it("keeps the previous photo when the write fails partway", async () => {
		await store.writePhoto("back.jpg", JPEG_BASE64);
		jest.spyOn(File.prototype, "write").mockImplementation(async function (this: File) {
			this.writeSync("truncated");
			throw new Error("disk full");
		});

		await expect(store.writePhoto("back.jpg", "AAAAAAAA")).rejects.toThrow("disk full");

		expect(await store.readPhoto("back.jpg")).toBe("/9j/4A==");
	});
});

describe("readPhoto", () => {
	it("returns null for a missing file", async () => {
		expect(await store.readPhoto("missing.jpg")).toBeNull();
	});
});

describe("getPhotoUri", () => {
	it("returns null for a missing file", () => {
		expect(store.getPhotoUri("missing.jpg")).toBeNull();
	});

	it("resolves the file name in the current container, which an iOS update moves", () => {
		const movedDirectory = new Directory("file:///mock/updated-container");
		new File(movedDirectory, "card-backs", "back.jpg").create({ intermediates: true });
		jest.spyOn(Paths, "document", "get").mockReturnValue(movedDirectory);

		expect(store.getPhotoUri("back.jpg")).toBe(
			"file:///mock/updated-container/card-backs/back.jpg",
		);
	});
});

describe("deletePhoto", () => {
	it("deletes only the named photo", async () => {
		await store.writePhoto("first.jpg", JPEG_BASE64);
		await store.writePhoto("second.jpg", JPEG_BASE64);

		await store.deletePhoto("first.jpg");

		const remainingFiles = new Directory(Paths.document, "card-backs").list();
		expect(remainingFiles.map((file) => file.name)).toEqual(["second.jpg"]);
	});

	it("succeeds for a missing file", async () => {
		await expect(store.deletePhoto("missing.jpg")).resolves.toBeUndefined();
	});
});
