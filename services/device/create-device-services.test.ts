import AsyncStorage from "@react-native-async-storage/async-storage";
import { createDeviceServices } from "./create-device-services";

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-audio", () => ({
	setAudioModeAsync: async () => undefined,
	createAudioPlayer: () => ({ addListener: jest.fn() }),
}));

describe("createDeviceServices", () => {
	it("saves documents in AsyncStorage", async () => {
		const { repository } = createDeviceServices();
		const { data } = await repository.loadData();

		await repository.saveData({ ...data, recentThemeIds: ["theme-1"] });

		expect(await AsyncStorage.getAllKeys()).toEqual(["kazoo/recent-themes"]);
	});
});
