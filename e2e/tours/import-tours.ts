import type { Tour } from "./tour";

const THEME_TABLE = [
	"Nature;Theme;Category",
	"M;The lighthouse keeper;Radio play",
	"C;A quiet word;",
	"M;a quiet word;",
	`M;${"Much too long ".repeat(20)};`,
].join("\n");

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
	await preview.getControl(preview.t("import.confirm")).waitFor();
	await inspectState("preview");
	await preview.press("import.confirm");
	await preview.getControl(preview.t("actions.done")).waitFor();
	await inspectState("result");
};

export const IMPORT_TOURS = { import: visitImport };
