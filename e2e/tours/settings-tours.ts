import { readFile } from "node:fs/promises";
import type { Tour } from "./tour";

const visitSettings: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.press("settings.title");
	await inspectState("general");
	await preview.press("settings.addWarning");
	await inspectState("add-warning");
	await preview.press("matchSettings.title");
	await inspectState("match");
	await preview.chooseFile(
		"cardBacks.add",
		"photo.png",
		await readFile("assets/images/icon.png"),
		"image/png",
	);
	await preview.getControl(preview.t("cardBacks.delete")).scrollIntoViewIfNeeded();
	await inspectState("card-backs");
	await preview.press("cardBacks.delete");
	await inspectState("delete-card-back");
	await preview.closeSheet();
	await preview.press("sounds.period");
	await inspectState("sounds");
	await preview.press("actions.back");
	await preview.getText(preview.t("settings.privacyBody")).scrollIntoViewIfNeeded();
	await inspectState("data");
};

export const SETTINGS_TOURS = { settings: visitSettings };
