import { readFile } from "node:fs/promises";
import type { Tour } from "./tour";

const THEME_TABLE = [
	"Nature;Theme;Category",
	"M;The lighthouse keeper;Radio play",
	"C;A quiet word;",
	"M;a quiet word;",
	`M;${"Much too long ".repeat(20)};`,
].join("\n");

const visitThemes: Tour = async ({ preview, sample, inspectState }) => {
	const { page } = preview;
	await preview.open({ sample });
	await preview.openTab("Themes");
	await inspectState("list");
	await page.getByRole("searchbox").fill("zzz");
	await inspectState("no-result");
	await preview.press("themes.clearSearch");
	await preview.press("themes.add");
	await inspectState("editor");
	await preview.fillField("card.theme", "Too long ".repeat(25));
	await preview.press("actions.save");
	await inspectState("invalid-field");
	await preview.press("actions.back");
	await inspectState("discard-changes");
	await preview.press("form.discard");
	await preview.press("actions.more");
	await inspectState("menu");
	await preview.press("themes.select");
	await page.getByRole("checkbox").first().click();
	await inspectState("selection");
	await preview.press("actions.delete");
	await inspectState("delete-themes");
	await preview.press("actions.delete");
	await preview.showPane("themes.pane.categories");
	await inspectState("categories");
	await preview
		.getControl(new RegExp(`^${preview.t("categories.editNamed", { name: "" })}`))
		.nth(1)
		.click();
	await inspectState("category-editor");
	await preview.press("actions.delete");
	await inspectState("delete-category");
};

const visitImport: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.openTab("Themes");
	await preview.press("actions.more");
	await preview.press("import.title");
	await inspectState("source");
	await preview.chooseFile("import.chooseFile", "themes.csv", Buffer.from("L'été", "latin1"));
	await inspectState("wrong-encoding");
	await preview.fillField("import.list", THEME_TABLE);
	await preview.press("import.preview");
	await inspectState("preview");
	await preview.press("import.confirm");
	await inspectState("result");
};

const visitHistory: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.openTab("History");
	await inspectState("sessions");
	await preview.press("history.clear");
	await inspectState("clear-all");
	await preview.closeSheet();
	await preview.showPane("history.pane.matches");
	await inspectState("matches");
};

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
	await preview.press("backup.restoreTitle");
	await preview.chooseFile("import.chooseFile", "notes.txt", "Not a backup");
	await inspectState("restore-refused");
	await preview.chooseFile(
		"import.chooseFile",
		"backup.json",
		await readFile("test/fixtures/backup-v1.json"),
	);
	await inspectState("restore-preview");
	await preview.press("backup.restore");
	await inspectState("restore-result");
};

export const LIBRARY_TOURS = {
	themes: visitThemes,
	import: visitImport,
	history: visitHistory,
	settings: visitSettings,
};
