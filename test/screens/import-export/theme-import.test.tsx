import { screen } from "@testing-library/react-native";
import type { StoredData } from "@/models/stored-data";
import type { PickedFile } from "@/services/file-picker";
import { createTestThemes } from "@/test/factories";
import type { FakeDevice } from "@/test/fakes/fake-services";
import { fillField, getControl, pressControls } from "@/test/interactions";
import { renderTab } from "@/test/open-screens";
import { createPickedFile } from "@/test/picked-file";
import { readStoredData } from "@/test/render-app";
import { runProgressStep } from "@/test/run-progress-step";

async function previewText(text: string, data: Partial<StoredData> = {}): Promise<FakeDevice> {
	const device = await renderTab("Themes", data);
	await pressControls("More actions", "Import themes");
	await fillField("Your list", text);
	await runProgressStep("Preview");
	return device;
}

async function previewFile(file: PickedFile): Promise<FakeDevice> {
	const device = await renderTab("Themes");
	device.nextFile = file;
	await runProgressStep("Import themes", "Choose a file");
	return device;
}

/** Returns each stored theme as its text and its category name. */
async function readThemePairs(device: FakeDevice) {
	const { themes, categories } = await readStoredData(device);
	return themes.map(({ text, categoryId }) => [
		text,
		categories.find(({ id }) => id === categoryId)?.name ?? null,
	]);
}

describe("the preview", () => {
	it("lists each row as added, duplicate or skipped", async () => {
		await previewText("Theme\tCategory\nLow tide\tSung\ntheme 1\t", {
			themes: createTestThemes(1),
		});

		expect(screen.getAllByRole("heading").map((heading) => heading.children.join(""))).toEqual([
			"Import themes",
			"1 new theme",
			"1 new category",
			"1 new theme",
			"1 duplicate",
			"1 heading skipped",
		]);
	});

	it("gives the number and the reason of a refused row", async () => {
		await previewText(`Low tide\n\n${"a".repeat(201)}`);

		expect(screen.getByText("Row 3: the theme is over 200 characters")).toBeOnTheScreen();
	});

	it("stores nothing and keeps the pasted text on Back", async () => {
		const device = await previewText("Low tide");

		await pressControls("Back");

		expect(device.storage.writes).toEqual([]);
		expect(screen.getByLabelText("Your list")).toHaveDisplayValue("Low tide");
	});

	it("names the bank limit and disables the button when the list does not fit", async () => {
		await previewText("Low tide\nLast bus", { themes: createTestThemes(7499) });

		expect(screen.getByText(/^The bank holds up to 7,?500 themes/)).toBeOnTheScreen();
		expect(getControl("Add 2 themes")).toBeDisabled();
	});
});

describe("a confirmed import", () => {
	it("shows the pasted themes in the list", async () => {
		await previewText("- Low tide\n- Last bus");

		await runProgressStep(/^Add \d/);
		await pressControls("Done");

		expect(getControl("Low tide")).toBeOnTheScreen();
		expect(getControl("Last bus")).toBeOnTheScreen();
	});

	it("stores the themes and categories of a CSV file saved by Excel", async () => {
		const device = await previewFile(
			createPickedFile("\ufeffDurée;Catégorie;Thème\r\n3;Chantée;Marée basse\r\n2;;L’été\r\n"),
		);

		await runProgressStep(/^Add \d/);

		expect(await readThemePairs(device)).toEqual([
			["Marée basse", "Chantée"],
			["L’été", null],
		]);
	});

	it("reads the separator, the header and the roles that the user chose", async () => {
		const device = await previewText(
			"Pitch, Manner, Short\nAn opening scene, Sung, Tide\nA closing scene, Silent, Bus",
		);

		await runProgressStep(/^Separator:/, "Split at commas");
		await runProgressStep(/^First row:/, "With a header");
		await runProgressStep(/^Column 3:/, "Theme");
		await runProgressStep(/^Column 1:/, "Ignored");
		await runProgressStep(/^Add \d/);

		expect(await readThemePairs(device)).toEqual([
			["Tide", "Sung"],
			["Bus", "Silent"],
		]);
	});

	it("does not report success when the save fails", async () => {
		const device = await previewText("Low tide");
		device.storage.shouldRejectWrite = () => true;

		await runProgressStep("Add 1 theme");

		expect(screen.getByText("Not saved yet")).toBeOnTheScreen();
		expect(screen.queryByText("1 theme imported")).not.toBeOnTheScreen();
	});

	it.each(["Try again", "Save"])("reports success once %s has saved the themes", async (label) => {
		const device = await previewText("Low tide");
		device.storage.shouldRejectWrite = () => true;
		await runProgressStep("Add 1 theme");
		device.storage.shouldRejectWrite = () => false;

		await pressControls(label);

		expect(screen.getByText("1 theme imported")).toBeOnTheScreen();
	});

	it("is removed, with its categories, by Undo", async () => {
		const device = await previewText("Theme;Category\nLow tide;Sung", {
			themes: createTestThemes(1),
		});
		await runProgressStep(/^Add \d/);

		await pressControls("Undo");

		expect(await readStoredData(device)).toMatchObject({
			themes: [{ text: "Theme 1" }],
			categories: [],
		});
	});
});

describe("a refused file", () => {
	it.each<[RegExp, PickedFile]>([
		[/^The list is empty/, createPickedFile(" \r\n")],
		[/^This list is over 5 MB/, { ...createPickedFile("Low tide"), sizeBytes: 5_000_001 }],
		[
			/^The file could not be opened/,
			{ sizeBytes: 1, readBytes: () => Promise.reject(new Error("read rejected")) },
		],
		[/^This file is not in UTF-8/, createPickedFile("Marée basse", "latin1")],
		[/^This document could not be read as a spreadsheet/, createPickedFile("PK\x03\x04")],
		[/^This list is over 20,000 rows/, createPickedFile("a\n".repeat(20_001))],
	])("shows the cause %s", async (expectedMessage, file) => {
		await previewFile(file);

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	});
});
