import { screen } from "@testing-library/react-native";
import { encodeDocument } from "@/services/storage/document-format";
import { createTestCategory, createTestTheme } from "@/test/factories";
import { createFakeKeyValueStore } from "@/test/fakes/fake-key-value-store";
import { createFakeDevice, type FakeDevice } from "@/test/fakes/fake-services";
import { getControl, openTab, pressControls } from "@/test/interactions";
import { launchApp, readStoredData, renderApp } from "@/test/render-app";

const THEMES_KEY = "kazoo/themes";
const THEMES_DOCUMENT = encodeDocument([createTestTheme()]);

function createDeviceWithThemes(themesDocument: string): FakeDevice {
	return createFakeDevice({ storage: createFakeKeyValueStore({ [THEMES_KEY]: themesDocument }) });
}

afterEach(() => jest.restoreAllMocks());

describe("a failed write", () => {
	async function rejectSettingsWrite(): Promise<FakeDevice> {
		const device = await renderApp();
		device.storage.shouldRejectWrite = () => true;
		await pressControls("Settings", "Play sounds");
		return device;
	}

	it("keeps the message and the change on the next screen", async () => {
		await rejectSettingsWrite();

		await pressControls("Try again", "Back");

		expect(screen.getByText("Could not save, try again")).toBeOnTheScreen();
		expect(screen.getByText("Sound off")).toBeOnTheScreen();
	});

	it("is stored by Try again once the storage works", async () => {
		const device = await rejectSettingsWrite();
		device.storage.shouldRejectWrite = () => false;

		await pressControls("Try again");

		expect((await readStoredData(device)).settings.soundOn).toBe(false);
		expect(screen.queryByText("Could not save, try again")).toBeNull();
	});
});

describe("a rejected read", () => {
	async function rejectThemesRead(): Promise<FakeDevice> {
		const device = createDeviceWithThemes(THEMES_DOCUMENT);
		device.storage.shouldRejectRead = (key) => key === THEMES_KEY;
		await launchApp(device);
		return device;
	}

	it("reports the collection", async () => {
		await rejectThemesRead();

		expect(screen.getByText("Themes")).toBeOnTheScreen();
		expect(screen.getByText(/^Could not be read/)).toBeOnTheScreen();
	});

	it("opens the data on Try again once the storage works", async () => {
		const device = await rejectThemesRead();
		device.storage.shouldRejectRead = () => false;

		await pressControls("Try again", "Draw a theme");

		expect(screen.getByText("The spare key")).toBeOnTheScreen();
	});

	it("starts empty, without overwriting the document, on Start without this data", async () => {
		const device = await rejectThemesRead();

		await pressControls(
			"Start without this data",
			"Settings",
			"Play sounds",
			"Back",
			"Draw a theme",
		);

		expect(screen.getByText("Add themes first")).toBeOnTheScreen();
		expect(device.storage.entries.get(THEMES_KEY)).toBe(THEMES_DOCUMENT);
	});

	it("warns before a backup that lacks the collection", async () => {
		const device = await rejectThemesRead();
		await pressControls("Start without this data", "Settings", "Back up");
		expect(screen.getByText(/^Could not be read: Themes\./)).toBeOnTheScreen();

		await pressControls("Back up anyway");

		expect(device.sharedFiles[0].content).toContain('"unreadCollections":["themes"]');
	});

	it("still reports a repaired document after Try again", async () => {
		const device = createDeviceWithThemes(THEMES_DOCUMENT);
		device.storage.entries.set("kazoo/categories", "damaged");
		device.storage.shouldRejectRead = (key) => key === THEMES_KEY;
		await launchApp(device);
		device.storage.shouldRejectRead = () => false;

		await pressControls("Try again");

		expect(screen.getByText("Categories")).toBeOnTheScreen();
	});

	it("shows a theme without a category while the categories are unreadable", async () => {
		const storage = createFakeKeyValueStore();
		storage.shouldRejectRead = (key) => key === "kazoo/categories";
		await renderApp(
			{ categories: [createTestCategory()], themes: [createTestTheme({ categoryId: "sung" })] },
			{ storage },
		);

		await pressControls("Start without this data");
		await openTab("Themes");
		await pressControls("The spare key");

		expect(getControl(/^Category:/)).toHaveAccessibleName("Category: No category");
	});

	it("offers Try again when the keys cannot be listed", async () => {
		const device = createDeviceWithThemes(THEMES_DOCUMENT);
		jest
			.spyOn(device.storage, "getAllKeys")
			.mockRejectedValueOnce(new Error("getAllKeys rejected"));
		await launchApp(device);

		await pressControls("Try again", "Draw a theme");

		expect(screen.getByText("The spare key")).toBeOnTheScreen();
	});
});

describe("truncated JSON", () => {
	const TRUNCATED_DOCUMENT = THEMES_DOCUMENT.slice(0, -20);

	it("reports the collection as lost", async () => {
		await launchApp(createDeviceWithThemes(TRUNCATED_DOCUMENT));

		expect(screen.getByText("Lost: nothing could be recovered.")).toBeOnTheScreen();
	});

	it("shares the stored text", async () => {
		const device = createDeviceWithThemes(TRUNCATED_DOCUMENT);
		await launchApp(device);

		await pressControls("Share the damaged data");

		expect(device.sharedFiles).toEqual([
			{
				fileName: "kazoo-damaged-data-2027-01-09.json",
				content: JSON.stringify({ [THEMES_KEY]: TRUNCATED_DOCUMENT }),
			},
		]);
	});

	it("opens the Restore screen", async () => {
		await launchApp(createDeviceWithThemes(TRUNCATED_DOCUMENT));

		await pressControls("Restore a backup");

		expect(getControl("Choose a file")).toBeOnTheScreen();
	});
});

describe("one invalid row", () => {
	it("leaves the valid rows after the notice", async () => {
		await launchApp(createDeviceWithThemes(encodeDocument([{ id: 7 }, createTestTheme()])));

		await pressControls("Continue", "Draw a theme");

		expect(screen.getByText("The spare key")).toBeOnTheScreen();
	});
});

describe("a newer format version", () => {
	it("reports the collection as needing an update", async () => {
		await launchApp(createDeviceWithThemes('{"formatVersion":3,"data":[]}'));

		expect(screen.getByText(/^Saved by a newer Kazoo\. Update the app/)).toBeOnTheScreen();
	});
});

describe("a rendering error", () => {
	it("offers a restart from the last saved action", async () => {
		// React logs each error that a boundary catches.
		jest.spyOn(console, "error").mockImplementation(() => {});
		const device = await renderApp({ cardBacks: [{ id: "photo", imageFileName: "photo.jpg" }] });
		jest.spyOn(device.photos, "has").mockImplementation(() => {
			throw new Error("photo lookup failed");
		});
		await pressControls("Settings", "Play sounds", "Match settings");

		await pressControls("Restart");

		expect(screen.getByText("Sound off")).toBeOnTheScreen();
	});
});
