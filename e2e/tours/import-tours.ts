import type { Tour } from "./tour";

const THEME_TABLE = [
	"Nature;Theme;Category",
	"M;The lighthouse keeper;Radio play",
	"C;A quiet word;",
	"M;a quiet word;",
	`M;${"Much too long ".repeat(20)};`,
].join("\n");

const visitThemeImport: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.openTab("Themes");
	await preview.press("actions.more");
	await preview.press("import.themes.title");
	await inspectState("source");
	await preview.chooseFile("import.chooseFile", "themes.csv", Buffer.from("L'été", "latin1"));
	await preview.page.getByRole("alert").waitFor();
	await inspectState("wrong-encoding");
	await preview.fillField("import.list", THEME_TABLE);
	await preview.press("import.preview");
	await preview.getText(preview.t("import.checkColumns")).waitFor();
	await inspectState("preview");
	await preview.press("import.themes.confirm.addedThemes", { count: 2 });
	await preview.getControl(preview.t("actions.done")).waitFor();
	await inspectState("result");

	await preview.open({ sample, fault: "failed-write" });
	await preview.openTab("Themes");
	await preview.press("actions.more");
	await preview.press("import.themes.title");
	await preview.chooseFile("import.chooseFile", "themes.csv", THEME_TABLE);
	await preview.press("import.themes.confirm.addedThemes", { count: 2 });
	await preview.getText(preview.t("import.themes.notSaved")).waitFor();
	await inspectState("not-saved");
};

export const IMPORT_TOURS = { import: visitThemeImport };
