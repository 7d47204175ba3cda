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
	it("shows the new themes, the new categories and the duplicates", async () => {
		await previewText("Theme\tCategory\nLow tide\tSung\ntheme 1\t", {
			themes: createTestThemes(1),
		});

		for (const text of [
			"1 theme to add",
			"Low tide",
			"1 new category",
			"1 duplicate skipped",
			"theme 1",
		]) {
			expect(screen.getByText(text)).toBeOnTheScreen();
		}
	});

	it("gives the number and the reason of a refused row", async () => {
		await previewText(`Low tide\n\n${"a".repeat(201)}`);

		expect(screen.getByText("Row 3: the theme is over 200 characters")).toBeOnTheScreen();
	});

	it("stores nothing and keeps the pasted text on Cancel", async () => {
		const device = await previewText("Low tide");

		await pressControls("Cancel");

		expect(device.storage.writes).toEqual([]);
		expect(screen.getByLabelText("Your list")).toHaveDisplayValue("Low tide");
	});

	it("names the bank limit and disables Import when the list does not fit", async () => {
		await previewText("Low tide\nLast bus", { themes: createTestThemes(7499) });

		expect(screen.getByText(/^The bank holds up to 7,?500 themes/)).toBeOnTheScreen();
		expect(getControl("Import")).toBeDisabled();
	});
});

describe("a confirmed import", () => {
	it("shows the pasted themes in the list", async () => {
		await previewText("- Low tide\n- Last bus");

		await runProgressStep("Import");
		await pressControls("Done");

		expect(getControl("Low tide")).toBeOnTheScreen();
		expect(getControl("Last bus")).toBeOnTheScreen();
	});

	it("stores the themes and categories of a CSV file saved by Excel", async () => {
		const device = await previewFile(
			createPickedFile("\ufeffDurée;Catégorie;Thème\r\n3;Chantée;Marée basse\r\n2;;L’été\r\n"),
		);

		await runProgressStep("Import");

		expect(await readThemePairs(device)).toEqual([
			["Marée basse", "Chantée"],
			["L’été", null],
		]);
	});

	it("reads the separator and the columns that the user chose", async () => {
		const device = await previewText(
			"An opening scene for everyone,Tide,Sung\nA closing scene for two,Bus,Silent",
		);

		await runProgressStep(/^Separator:/, "Comma");
		await runProgressStep(/^Theme column:/, "Column 2");
		await runProgressStep(/^Category column:/, "Column 3");
		await runProgressStep("Import");

		expect(await readThemePairs(device)).toEqual([
			["Tide", "Sung"],
			["Bus", "Silent"],
		]);
	});

	it("is removed, with its categories, by Undo", async () => {
		const device = await previewText("Theme;Category\nLow tide;Sung", {
			themes: createTestThemes(1),
		});
		await runProgressStep("Import");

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
		[/^This is a workbook/, createPickedFile("PK\x03\x04")],
		[/^This is not a plain text file/, createPickedFile("%PDF-1.7")],
		[/^This is the code of a web page/, createPickedFile("<!DOCTYPE html><li>Low tide")],
		[/^This JSON is incomplete/, createPickedFile('["Low tide", "Last b')],
		[/^This JSON is not a list of texts/, createPickedFile('[{"title":"Low tide"}]')],
		[/^This is a Kazoo backup/, createPickedFile('{"format":"kazoo-backup","formatVersion":1}')],
	])("shows the cause %s", async (expectedMessage, file) => {
		await previewFile(file);

		expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
	});
});
