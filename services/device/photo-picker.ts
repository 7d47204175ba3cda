import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
	getPendingResultAsync,
	type ImagePickerResult,
	launchImageLibraryAsync,
	requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { Linking, Platform } from "react-native";
import type { PhotoPicker, PhotoPickResult } from "../photo-picker";

const MAX_SIDE_PX = 1200;
const WEBP_QUALITY = 0.8;

/**
 * The picker returns the full-size original, which can be HEIC. A smaller photo keeps its size.
 * WebP keeps transparent pixels, which JPEG turns black.
 */
async function encodeScaledPhoto(uri: string): Promise<string> {
	const context = ImageManipulator.manipulate(uri, {
		maxWidth: MAX_SIDE_PX,
		maxHeight: MAX_SIDE_PX,
	});
	const image = await context.renderAsync();
	const { base64 } = await image.saveAsync({
		format: SaveFormat.WEBP,
		compress: WEBP_QUALITY,
		base64: true,
	});
	image.release();
	context.release();
	if (!base64) throw new Error(`saveAsync returned no base64 for ${uri}`);
	return base64;
}

async function convertPickerResult(result: ImagePickerResult | null): Promise<PhotoPickResult> {
	const asset = result?.assets?.[0];
	if (!asset) return { status: "cancelled" };
	return { status: "picked", imageBase64: await encodeScaledPhoto(asset.uri) };
}

export function createDevicePhotoPicker(): PhotoPicker {
	return {
		async pickPhoto() {
			// Android's picker needs no permission, and without the storage permissions a request
			// always fails on Android 12 and older.
			if (Platform.OS === "ios") {
				const { granted, canAskAgain } = await requestMediaLibraryPermissionsAsync();
				if (!granted) return { status: "denied", canAskAgain };
			}
			return convertPickerResult(await launchImageLibraryAsync({ mediaTypes: ["images"] }));
		},
		async getPendingPhoto() {
			const result = await getPendingResultAsync();
			if (result && "code" in result) {
				throw new Error(`pending photo pick failed with ${result.code}: ${result.message}`);
			}
			return convertPickerResult(result);
		},
		openSystemSettings: () => Linking.openSettings(),
	};
}
