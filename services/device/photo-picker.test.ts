import { ImageManipulator } from "expo-image-manipulator";
import {
	getPendingResultAsync,
	type ImagePickerResult,
	launchImageLibraryAsync,
	PermissionStatus,
	requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { Linking, Platform } from "react-native";
import { createDevicePhotoPicker } from "./photo-picker";

const mockImage = { saveAsync: jest.fn(async () => ({ base64: "UklGRg==" })), release: jest.fn() };
const mockContext = { renderAsync: jest.fn(async () => mockImage), release: jest.fn() };

jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn(() => mockContext) },
	SaveFormat: { WEBP: "webp" },
}));
jest.mock("expo-image-picker", () => ({
	...jest.requireActual("expo-image-picker"),
	getPendingResultAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
	requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const PICKER_RESULT: ImagePickerResult = {
	canceled: false,
	assets: [{ uri: "file:///original.heic", width: 4032, height: 3024 }],
};
const picker = createDevicePhotoPicker();

function mockPermission(permission: { granted: boolean; canAskAgain: boolean }): void {
	jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({
		...permission,
		status: permission.granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED,
		expires: "never",
	});
}

beforeEach(() => {
	jest.restoreAllMocks();
	jest.clearAllMocks();
	mockPermission({ granted: true, canAskAgain: true });
	jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT);
});

describe("pickPhoto", () => {
	it("returns the photo as base64", async () => {
		expect(await picker.pickPhoto()).toEqual({ status: "picked", imageBase64: "UklGRg==" });
	});

	it("limits both sides of the photo to 1,200 px", async () => {
		await picker.pickPhoto();

		expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///original.heic", {
			maxWidth: 1200,
			maxHeight: 1200,
		});
	});

	it("encodes the photo as WebP, which keeps transparency", async () => {
		await picker.pickPhoto();

		expect(mockImage.saveAsync).toHaveBeenCalledWith(
			expect.objectContaining({ format: "webp", base64: true }),
		);
	});

	it("returns cancelled when the user cancels", async () => {
		jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

		expect(await picker.pickPhoto()).toEqual({ status: "cancelled" });
	});

	it("rejects when the photo cannot be decoded", async () => {
		mockContext.renderAsync.mockRejectedValueOnce(new Error("corrupt image"));

		await expect(picker.pickPhoto()).rejects.toThrow("corrupt image");
	});

	it.each([true, false])("returns denied on iOS with canAskAgain %s", async (canAskAgain) => {
		jest.replaceProperty(Platform, "OS", "ios");
		mockPermission({ granted: false, canAskAgain });

		expect(await picker.pickPhoto()).toEqual({ status: "denied", canAskAgain });
		expect(launchImageLibraryAsync).not.toHaveBeenCalled();
	});

	it("picks without requesting the permission on Android", async () => {
		jest.replaceProperty(Platform, "OS", "android");

		expect(await picker.pickPhoto()).toMatchObject({ status: "picked" });
		expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
	});
});

describe("getPendingPhoto", () => {
	it("returns the pick that Android interrupted", async () => {
		jest.mocked(getPendingResultAsync).mockResolvedValue(PICKER_RESULT);

		expect(await picker.getPendingPhoto()).toEqual({ status: "picked", imageBase64: "UklGRg==" });
	});

	it("returns cancelled when no pick is pending", async () => {
		jest.mocked(getPendingResultAsync).mockResolvedValue(null);

		expect(await picker.getPendingPhoto()).toEqual({ status: "cancelled" });
	});

	it("rejects when the pending pick failed", async () => {
		jest.mocked(getPendingResultAsync).mockResolvedValue({ code: "ERR_READ", message: "no file" });

		await expect(picker.getPendingPhoto()).rejects.toThrow("ERR_READ: no file");
	});
});

describe("openSystemSettings", () => {
	it("opens the app's page in the system settings", async () => {
		await picker.openSystemSettings();

		expect(Linking.openSettings).toHaveBeenCalledTimes(1);
	});
});
