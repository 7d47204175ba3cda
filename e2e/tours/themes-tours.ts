import type { Tour } from "./tour";

const visitThemes: Tour = async ({ preview, sample, inspectState }) => {
	const { page } = preview;
	const pressChip = (name: "all" | "never_played" | "hidden"): Promise<void> =>
		page.getByRole("checkbox", { name: preview.t(`themes.filter.${name}`), exact: true }).click();

	await preview.open({ sample });
	await preview.openTab("Themes");
	await inspectState("list");
	await page.getByRole("searchbox").fill("zzz");
	await preview.getText(preview.t("themes.noResultTitle")).waitFor();
	await inspectState("no-result");
	await preview.press("themes.clearSearch");
	await pressChip("never_played");
	await inspectState("never-played");
	await pressChip("hidden");
	await inspectState("hidden");
	await pressChip("all");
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
	await preview.press("themes.selectAll");
	await inspectState("selection");
	await page.getByRole("searchbox").fill("western");
	await preview.getText(preview.t("themes.unlistedSelection", { count: 774 })).waitFor();
	await inspectState("filtered-selection");
	await preview.press("actions.delete");
	await inspectState("delete-themes");
	await preview.press("actions.delete");
	await preview.press("themes.endSelection");
	await preview.press("actions.more");
	await inspectState("missing-starters");
	await preview.closeSheet();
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

export const THEMES_TOURS = { themes: visitThemes };
