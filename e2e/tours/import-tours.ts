import { writeXlsx } from "hucre/xlsx";
import type { Preview } from "../support/preview";
import type { Tour } from "./tour";

const THEME_TABLE = [
	"Nature;Theme;Category",
	"M;The lighthouse keeper;Radio play",
	"C;A quiet word;",
	"M;a quiet word;",
	`M;${"Much too long ".repeat(20)};`,
].join("\n");

const CARD_TABLE = [
	"Nature\tTitre\tJoueurs\tCatégorie\tDurée\tNotes",
	"Période 1",
	"M\tLe dernier tramway\till.\tL\t3 min",
	"C\tChambre avec vue\t2 / éq.\tRimée\t2x2'30\tSans accessoire",
	"M\tTrois coups à la porte\ttous\tDégressive\t1:00 + 0:30 + 0:10",
	"Période 2",
	"M\tLa grande lessive\tCapitaines\tL\tun bon moment",
	"C\tObjets trouvés\t3\tFusillade\t30 s par joueur",
	"Total\t\t\t\t25 min",
].join("\n");

const CARD_BLOCKS = [
	"Improvisation mixte\nThème : Le dernier tramway\nDurée : 3 min",
	"Improvisation comparée\nThème : Chambre avec vue\nCaucus : 20 s\nDurée : 2'30",
].join("\n\n");

const TEAM_FILE = JSON.stringify({
	name: "Les Macareux",
	color: 0xff4caf50,
	performers: [{ name: "Camille" }, { name: "Noor" }, { name: "Léo" }],
});

function waitForPreview(preview: Preview): Promise<void> {
	return preview.getText(preview.t("import.checkColumns")).waitFor();
}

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
	await waitForPreview(preview);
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

const visitCardImport: Tour = async ({ preview, inspectState }) => {
	await preview.open();
	await preview.press("matches.new");
	await preview.openField("setup.roster", { teamNumber: 1 });
	await preview.press("roster.import");
	await preview.chooseFile("import.chooseFile", "macareux.json", TEAM_FILE);
	await waitForPreview(preview);
	await inspectState("team");
	await preview.press("import.roster.confirm", { count: 3 });

	await preview.press("setup.myCards");
	await inspectState("source");
	await preview.fillField("import.list", CARD_TABLE);
	await preview.press("import.preview");
	await waitForPreview(preview);
	await inspectState("preview");
	await preview.openField("import.column", { columnNumber: 2 });
	await inspectState("roles");
	await preview.closeSheet();

	await preview.press("actions.back");
	await preview.fillField("import.list", CARD_BLOCKS);
	await preview.press("import.preview");
	await waitForPreview(preview);
	await inspectState("blocks");

	await preview.press("actions.back");
	const rows = CARD_TABLE.split("\n").map((line) => line.split("\t"));
	const workbook = await writeXlsx({
		sheets: [
			{ name: "Janvier", rows: rows.slice(0, 5) },
			{ name: "Février", rows },
		],
	});
	await preview.chooseFile("import.chooseFile", "cartons.xlsx", Buffer.from(workbook));
	await waitForPreview(preview);
	await inspectState("workbook");
	await preview.press("import.cards.confirm", { count: 3 });
	await preview.getControl(preview.t("programme.start")).waitFor();
	await inspectState("programme");
};

export const IMPORT_TOURS = { "theme-import": visitThemeImport, "card-import": visitCardImport };
