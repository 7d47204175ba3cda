import { File, Paths } from "expo-file-system";
import { type FilePrintOptions, type FilePrintResult, printToFileAsync } from "expo-print";
import { type SharingOptions, shareAsync } from "expo-sharing";
import type { FileExporter, TextFileType } from "../file-exporter";

type FileType = TextFileType | "pdf";

/** Android reads `mimeType`, iOS reads `UTI`. */
const SHARING_OPTIONS: Record<FileType, SharingOptions> = {
	txt: { mimeType: "text/plain", UTI: "public.plain-text" },
	csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
	json: { mimeType: "application/json", UTI: "public.json" },
	// The UTI is declared in app.json. With public.json, iOS would rename the file to .kazoo.json.
	kazoo: { mimeType: "application/octet-stream", UTI: "app.kazoo.improv.match" },
	pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
};

/** In points. Only iOS reads `margins`; Android takes the same 14 mm from the HTML's `@page` rule. */
const A4_PAGE: FilePrintOptions = {
	width: 595,
	height: 842,
	margins: { top: 40, right: 40, bottom: 40, left: 40 },
	// Android would otherwise scale the document with the system font size.
	textZoom: 100,
};

const PRINT_TIMEOUT_MS = 30_000;

/** `baseName` must not contain `/ [ ] ^ |`: expo-file-system does not escape them in the URI. */
function getCacheFile(baseName: string, fileType: FileType): File {
	return new File(Paths.cache, `${baseName}.${fileType}`);
}

/** printToFileAsync can stay pending forever on Android, which would block every later export. */
function printWithTimeout(html: string): Promise<FilePrintResult> {
	return new Promise((resolve, reject) => {
		const timeoutId = setTimeout(
			() => reject(new Error(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`)),
			PRINT_TIMEOUT_MS,
		);
		printToFileAsync({ ...A4_PAGE, html })
			.finally(() => clearTimeout(timeoutId))
			.then(resolve, reject);
	});
}

export function createDeviceFileExporter(): FileExporter {
	return {
		async shareText(baseName, fileType, text) {
			const file = getCacheFile(baseName, fileType);
			file.create({ overwrite: true });
			await file.write(text);
			await shareAsync(file.uri, SHARING_OPTIONS[fileType]);
		},
		async sharePdf(baseName, html) {
			const printResult = await printWithTimeout(html);
			const file = getCacheFile(baseName, "pdf");
			// expo-print names its output with a UUID, which the recipient would see.
			await new File(printResult.uri).move(file, { overwrite: true });
			await shareAsync(file.uri, SHARING_OPTIONS.pdf);
		},
	};
}
