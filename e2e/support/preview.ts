import { test as base, expect, type Locator, type Page } from "@playwright/test";
import type { ParseKeys, TFunction } from "i18next";
import { createI18n } from "@/i18n/create-i18n";
import { type Message, translateMessage } from "@/i18n/message";

type ControlRole = "button" | "checkbox" | "menuitem" | "radio" | "switch" | "tab";

const CONTROL_ROLES: ControlRole[] = ["button", "checkbox", "menuitem", "radio", "switch"];
const PRESS_GUARD_MS = 400;

/** Drives the browser preview by the accessible names of its controls, in either language. */
export class Preview {
	constructor(
		readonly page: Page,
		readonly t: TFunction,
	) {}

	async open(parameters: { sample?: string; fault?: string } = {}): Promise<void> {
		await this.page.goto(`/?${new URLSearchParams(parameters)}`);
		await this.page.getByRole("heading").first().waitFor();
	}

	getControl(name: string | RegExp): Locator {
		return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true })).reduce(
			(all, locator) => all.or(locator),
		);
	}

	/** Returns the text on the visible screen; covered screens stay in the DOM. */
	getText(text: string | RegExp): Locator {
		return this.page.getByText(text, { exact: true }).filter({ visible: true });
	}

	async press(key: ParseKeys, values?: Message["values"]): Promise<void> {
		await this.getControl(translateMessage({ key, values }, this.t)).first().click();
	}

	async openTab(name: "Home" | "Matches" | "Themes" | "History"): Promise<void> {
		await this.page.getByRole("tab", { name: this.t(`tabs.${name}`) }).click();
	}

	/** Opens the picker field labelled `key`, whose accessible name ends with its value. */
	async openField(key: ParseKeys, values?: Message["values"]): Promise<void> {
		await this.getControl(new RegExp(`^${translateMessage({ key, values }, this.t)}\\s?:`))
			.first()
			.click();
	}

	async fillField(key: ParseKeys, text: string, values?: Message["values"]): Promise<void> {
		await this.page
			.getByRole("textbox", { name: translateMessage({ key, values }, this.t), exact: true })
			.fill(text);
	}

	/** Selects a pane of a list screen. With two columns both panes are already visible. */
	async showPane(key: ParseKeys): Promise<void> {
		const segment = this.page.getByRole("radio", { name: this.t(key), exact: true });
		if (await segment.isVisible()) await segment.click();
	}

	async closeSheet(): Promise<void> {
		await this.getControl(this.t("actions.close")).click({ position: { x: 8, y: 8 } });
	}

	async chooseFile(
		key: ParseKeys,
		name: string,
		content: string | Buffer,
		mimeType = "text/plain",
	): Promise<void> {
		const fileChooser = this.page.waitForEvent("filechooser");
		await this.press(key);
		await (await fileChooser).setFiles({ name, mimeType, buffer: Buffer.from(content) });
	}

	/** From now on, advances the page's clock past each PressGuard instead of waiting for it. */
	async skipPressGuards(): Promise<void> {
		await this.page.clock.install();
		await this.page.addLocatorHandler(
			this.page.getByTestId("press-guard").filter({ visible: true }).first(),
			() => this.page.clock.fastForward(PRESS_GUARD_MS),
			{ noWaitAfter: true },
		);
	}

	async waitForPressGuard(): Promise<void> {
		await expect(this.page.getByTestId("press-guard").filter({ visible: true })).toHaveCount(0);
	}
}

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = base.extend<{ preview: Preview }>({
	preview: async ({ page, locale, baseURL }, use) => {
		const problems: string[] = [];
		page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
		page.on("pageerror", (error) => problems.push(error.message));
		page.on("request", (request) => {
			const url = new URL(request.url());
			if (url.protocol !== "data:" && url.origin !== baseURL) problems.push(`request to ${url}`);
		});

		await use(new Preview(page, createI18n(locale?.startsWith("fr") ? "fr" : "en").t));

		expect(problems.filter((problem) => !problem.includes("injected fault"))).toEqual([]);
	},
});
