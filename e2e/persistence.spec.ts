import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { test } from "./support/preview";

test("a picked photo is the deck's card back after a reload", async ({ preview, page }) => {
	await preview.open({ sample: "starter" });
	await preview.press("matches.new");
	await preview.press("setup.more");
	await preview.chooseFile(
		"cardBacks.add",
		"photo.png",
		await readFile("assets/images/icon.png"),
		"image/png",
	);
	await preview.getControl("Photo 1").waitFor();
	await preview.press("setup.generate");
	await preview.press("programme.start");
	await preview.waitForPressGuard();

	await page.reload();
	await preview.press("home.resumeMatch");

	await expect(preview.getControl("Top card, face down").locator("img")).toHaveAttribute(
		"src",
		/^data:image\/webp/,
	);
});

test("a downloaded backup restores the matches and sessions on another install", async ({
	preview,
	page,
}) => {
	await preview.open({ sample: "demo" });
	await preview.press("settings.title");
	const download = page.waitForEvent("download");
	await preview.press("backup.create");
	const backup = await readFile(await (await download).path());

	await preview.open({ sample: "starter" });
	await preview.press("settings.title");
	await preview.press("backup.restoreTitle");
	await preview.chooseFile("import.chooseFile", "backup.json", backup);
	await preview.press("backup.restore");
	await preview.getText("Backup restored").waitFor();
	await page.reload();

	await expect(preview.getText("48 sessions")).toBeVisible();
	await expect(preview.getText("Winter cup semi-final")).toBeVisible();
});
