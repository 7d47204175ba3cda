import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { TextFileType } from "../file-exporter";
import { createDeviceFileExporter } from "./file-exporter";

// expo-file-system runs on the in-memory native module that it ships for jest.
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const exporter = createDeviceFileExporter();
let sharedFiles: { uri: string; text: string }[];

beforeEach(() => {
	jest.useFakeTimers();
	jest.restoreAllMocks();
	jest.clearAllMocks();
	sharedFiles = [];
	for (const file of Paths.cache.list()) file.delete();
	jest.mocked(shareAsync).mockImplementation(async (uri) => {
		sharedFiles.push({ uri, text: new File(uri).textSync() });
	});
	jest.mocked(printToFileAsync).mockImplementation(async (options) => {
		const file = new File(Paths.cache, "0b7e3c52.pdf");
		await file.write(`PDF of ${options?.html}`);
		return { uri: file.uri, numberOfPages: 1 };
	});
});

describe("shareText", () => {
	it("shares the text as a named file in the cache directory", async () => {
		await exporter.shareText("finale", "txt", "Égalité 3–3");

		expect(sharedFiles).toEqual([{ uri: "file:///mock/cache/finale.txt", text: "Égalité 3–3" }]);
	});

	it.each<[TextFileType, string, string]>([
		["txt", "text/plain", "public.plain-text"],
		["csv", "text/csv", "public.comma-separated-values-text"],
		["json", "application/json", "public.json"],
		["kazoo", "application/octet-stream", "app.kazoo.improv.match"],
	])("declares a %s file as %s and %s", async (fileType, mimeType, UTI) => {
		await exporter.shareText("finale", fileType, "text");

		expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType, UTI });
	});

	it("replaces an earlier export of the same name", async () => {
		await exporter.shareText("finale", "txt", "a longer first export");

		await exporter.shareText("finale", "txt", "second");

		expect(sharedFiles[1]?.text).toBe("second");
	});

	it("keeps accents, spaces and percent signs in the file name", async () => {
		await exporter.shareText("Été 100% #1", "txt", "text");

		expect(sharedFiles[0]?.uri).toBe("file:///mock/cache/%C3%89t%C3%A9%20100%25%20%231.txt");
	});

	it("rejects without sharing when the write fails", async () => {
		jest.spyOn(File.prototype, "write").mockRejectedValueOnce(new Error("disk full"));

		await expect(exporter.shareText("finale", "txt", "text")).rejects.toThrow("disk full");
		expect(sharedFiles).toEqual([]);
	});

	it("rejects when the share sheet fails", async () => {
		jest.mocked(shareAsync).mockRejectedValueOnce(new Error("share in progress"));

		await expect(exporter.shareText("finale", "txt", "text")).rejects.toThrow("share in progress");
	});
});

describe("sharePdf", () => {
	it("prints on A4 with margins of 40 points and unscaled text", async () => {
		await exporter.sharePdf("finale", "<p>3–2</p>");

		expect(printToFileAsync).toHaveBeenCalledWith({
			html: "<p>3–2</p>",
			width: 595,
			height: 842,
			margins: { top: 40, right: 40, bottom: 40, left: 40 },
			textZoom: 100,
		});
	});

	it("shares the printed file under baseName", async () => {
		await exporter.sharePdf("finale", "recap");

		expect(sharedFiles).toEqual([{ uri: "file:///mock/cache/finale.pdf", text: "PDF of recap" }]);
	});

	it("declares the file as a PDF", async () => {
		await exporter.sharePdf("finale", "recap");

		expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
			mimeType: "application/pdf",
			UTI: "com.adobe.pdf",
		});
	});

	it("replaces an earlier export of the same name", async () => {
		await exporter.sharePdf("finale", "first");

		await exporter.sharePdf("finale", "second");

		expect(sharedFiles[1]?.text).toBe("PDF of second");
	});

	it("rejects when printing is still pending after 30 s", async () => {
		jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => undefined));

		const pendingExport = exporter.sharePdf("finale", "recap");
		jest.advanceTimersByTime(30_000);

		await expect(pendingExport).rejects.toThrow("printToFileAsync timed out after 30000 ms");
	});

	it("does not time out while the share sheet is open", async () => {
		jest
			.mocked(shareAsync)
			.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 120_000)));

		const pendingExport = exporter.sharePdf("finale", "recap");
		await jest.advanceTimersByTimeAsync(120_000);

		await expect(pendingExport).resolves.toBeUndefined();
	});

	it("rejects when printing fails", async () => {
		jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error("no WebView"));

		await expect(exporter.sharePdf("finale", "recap")).rejects.toThrow("no WebView");
	});
});
