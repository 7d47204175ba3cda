import type { FileExporter } from "@/services/file-exporter";

const PRINT_FRAME_TITLE = "Printed document";

function downloadText(fileName: string, text: string): void {
	const link = document.createElement("a");
	link.href = URL.createObjectURL(new Blob([text]));
	link.download = fileName;
	link.click();
	URL.revokeObjectURL(link.href);
}

/** The frame stays in the DOM until the next print, so that a browser test can read it. */
async function loadPrintFrame(html: string): Promise<Window> {
	document.querySelector(`iframe[title="${PRINT_FRAME_TITLE}"]`)?.remove();
	const frame = document.createElement("iframe");
	frame.title = PRINT_FRAME_TITLE;
	frame.hidden = true;
	frame.srcdoc = html;
	await new Promise((resolve) => {
		frame.addEventListener("load", resolve);
		document.body.append(frame);
	});
	if (!frame.contentWindow) throw new Error("the print frame has no contentWindow");
	return frame.contentWindow;
}

/** Downloads a text file, and opens the browser's print dialog for a PDF. */
export function createBrowserFileExporter(): FileExporter {
	return {
		async shareText(baseName, fileType, text) {
			downloadText(`${baseName}.${fileType}`, text);
		},
		async sharePdf(baseName, html) {
			const frameWindow = await loadPrintFrame(html);
			frameWindow.document.title = baseName;
			frameWindow.print();
		},
	};
}
