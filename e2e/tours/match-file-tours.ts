import { readFile } from "node:fs/promises";
import type { Preview } from "../support/preview";
import type { Tour } from "./tour";

async function openSendScreen(preview: Preview, title: RegExp): Promise<void> {
	await preview.openTab("Matches");
	await preview.getControl(title).click();
	await preview.press("actions.more");
	await preview.press("matchFile.send");
}

/** The preview's stand-in for a tap on the file in another app. */
async function dropFile(preview: Preview, text: string): Promise<void> {
	await preview.page.evaluate((content) => {
		const dataTransfer = new DataTransfer();
		dataTransfer.items.add(new File([content], "match.kazoo"));
		window.dispatchEvent(new DragEvent("drop", { dataTransfer }));
	}, text);
}

const visitMatchFile: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await openSendScreen(preview, /^(Winter cup final|Finale d’hiver)/);
	await inspectState("send-draft");

	await preview.open();
	await openSendScreen(preview, /^(New Year friendly|Amical du Nouvel An)/);
	await inspectState("send-finished");
	const download = preview.page.waitForEvent("download");
	await preview.press("matchFile.share");
	await dropFile(preview, await readFile(await (await download).path(), "utf8"));
	await preview.getControl(preview.t("matchFile.replace")).waitFor();
	await inspectState("already-here");

	await preview.open();
	await preview.openTab("Matches");
	await preview.chooseFile("matchFile.open", "notes.txt", "Not a match");
	await preview.getText(preview.t("matchFile.refusedTitle")).waitFor();
	await inspectState("refused");
	await preview.chooseFile(
		"matchFile.chooseAnother",
		"match.kazoo",
		await readFile("test/fixtures/match-file-v2.json"),
	);
	await preview.getControl(preview.t("matchFile.add")).waitFor();
	await inspectState("new-match");
	await preview.press("matchFile.add");
	await preview.getControl(preview.t("recap.exportPdf")).waitFor();
};

export const MATCH_FILE_TOURS = { "match-file": visitMatchFile };
