import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { AccessibilityInfo, Appearance, AppState, type AppStateStatus } from "react-native";
import { createDeviceAppHost } from "./app-host";

jest.mock("expo-localization", () => ({
	getLocales: () => [{ languageCode: "fr" }, { languageCode: null }, { languageCode: "en" }],
}));
jest.mock("expo-splash-screen", () => ({
	hide: jest.fn(),
	preventAutoHideAsync: jest.fn(async () => true),
}));
jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

const appStateListeners = new Set<(state: AppStateStatus) => void>();

function emitAppState(state: AppStateStatus): void {
	for (const listener of appStateListeners) listener(state);
}

beforeEach(() => {
	jest.clearAllMocks();
	appStateListeners.clear();
	jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
		appStateListeners.add(listener);
		return { remove: () => appStateListeners.delete(listener) };
	});
});

describe("the splash screen", () => {
	it("is held from creation", () => {
		createDeviceAppHost();

		expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
		expect(hide).not.toHaveBeenCalled();
	});

	it("is hidden by hideSplashScreen", () => {
		createDeviceAppHost().hideSplashScreen();

		expect(hide).toHaveBeenCalledTimes(1);
	});
});

describe("subscribeToForeground", () => {
	it.each<[number, AppStateStatus]>([
		[1, "active"],
		[0, "background"],
		[0, "inactive"],
	])("calls the listener %i times when the state becomes %s", (expectedCallCount, state) => {
		const listener = jest.fn();
		createDeviceAppHost().subscribeToForeground(listener);

		emitAppState(state);

		expect(listener).toHaveBeenCalledTimes(expectedCallCount);
	});

	it("stops calling the listener after unsubscribe", () => {
		const listener = jest.fn();
		const unsubscribe = createDeviceAppHost().subscribeToForeground(listener);

		unsubscribe();
		emitAppState("active");

		expect(listener).not.toHaveBeenCalled();
	});
});

describe("getLanguageCodes", () => {
	it("returns the codes of the locales that have one, in order", () => {
		expect(createDeviceAppHost().getLanguageCodes()).toEqual(["fr", "en"]);
	});
});

describe("setRootBackground", () => {
	it("sets the colour of the root view", () => {
		createDeviceAppHost().setRootBackground("#0E1414");

		expect(setBackgroundColorAsync).toHaveBeenCalledWith("#0E1414");
	});
});

describe("announceText", () => {
	it("queues the text behind the current announcement", () => {
		createDeviceAppHost().announceText("Last minute");

		expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
			"Last minute",
			{ queue: true },
		);
	});
});

describe("setNativeAppearance", () => {
	it.each([
		["dark", "dark"],
		["system", "auto"],
	] as const)("maps %s to the colour scheme %s", (appearance, expectedScheme) => {
		const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

		createDeviceAppHost().setNativeAppearance(appearance);

		expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
	});
});
