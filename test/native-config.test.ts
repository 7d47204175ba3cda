import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { AndroidConfig, type InfoPlist } from "expo/config-plugins";
import packageJson from "@/package.json";

const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
const PREBUILD_INPUTS = ["app.json", "package.json", "plugins", "assets/images", "i18n/native"];
const MAIN_MANIFEST = "android/app/src/main/AndroidManifest.xml";

let buildDirectory: string;
let infoPlist: InfoPlist;

function runExpo(...args: string[]): string {
	return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
		cwd: buildDirectory,
		env: { ...process.env, EXPO_OFFLINE: "1" },
		encoding: "utf8",
		stdio: "pipe",
	});
}

function readBuildFile(relativePath: string): string {
	return readFileSync(path.join(buildDirectory, relativePath), "utf8");
}

/** Merges the manifests in Gradle's order: libraries, then the app, then the build type. */
async function getAndroidPermissions(buildType: "debug" | "release"): Promise<string[]> {
	const libraryManifests = Object.keys(packageJson.dependencies).map(
		(packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`,
	);
	const buildTypeManifest = `android/app/src/${buildType}/AndroidManifest.xml`;
	const manifestPaths = [...libraryManifests, MAIN_MANIFEST, buildTypeManifest]
		.map((relativePath) => path.join(buildDirectory, relativePath))
		.filter(existsSync);

	const permissions = new Set<string>();
	for (const manifestPath of manifestPaths) {
		const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
		for (const { $: attributes } of manifest["uses-permission"] ?? []) {
			const permission = attributes["android:name"].replace("android.permission.", "");
			if (attributes["tools:node"] === "remove") permissions.delete(permission);
			else permissions.add(permission);
		}
	}
	return [...permissions].sort();
}

// Prebuild runs in a copy, so that it neither creates nor changes the project's ios/ and android/.
beforeAll(() => {
	buildDirectory = mkdtempSync(path.join(tmpdir(), "kazoo-prebuild-"));
	for (const input of PREBUILD_INPUTS) {
		cpSync(path.join(PROJECT_DIRECTORY, input), path.join(buildDirectory, input), {
			recursive: true,
		});
	}
	symlinkSync(
		path.join(PROJECT_DIRECTORY, "node_modules"),
		path.join(buildDirectory, "node_modules"),
		"junction",
	);
	runExpo("prebuild", "--no-install");
	infoPlist = JSON.parse(runExpo("config", "--type", "introspect", "--json")).ios.infoPlist;
});

afterAll(() => {
	rmSync(buildDirectory, { recursive: true });
});

describe("the Android project", () => {
	it("has no microphone, camera, storage, overlay or INTERNET permission in a release build", async () => {
		expect(await getAndroidPermissions("release")).toEqual([
			// ExoPlayer has crashed without it.
			"ACCESS_NETWORK_STATE",
			"FOREGROUND_SERVICE",
			"FOREGROUND_SERVICE_MEDIA_PLAYBACK",
			"MODIFY_AUDIO_SETTINGS",
			"VIBRATE",
		]);
	});

	it("keeps INTERNET in a debug build, which loads from Metro", async () => {
		expect(await getAndroidPermissions("debug")).toContain("INTERNET");
	});

	it("declares the media playback service and no other", () => {
		expect(readBuildFile(MAIN_MANIFEST).match(/<service [^>]*>/g)).toEqual([
			expect.stringContaining('android:foregroundServiceType="mediaPlayback"'),
		]);
	});

	it("opens a file of unknown type from another app", () => {
		const intentFilters = readBuildFile(MAIN_MANIFEST).match(
			/<intent-filter.*?<\/intent-filter>/gs,
		);
		const fileFilter = intentFilters?.find((filter) => filter.includes('android:scheme="content"'));

		expect(fileFilter).toContain('"android.intent.action.VIEW"');
		expect(fileFilter).toContain('"android.intent.category.DEFAULT"');
		expect(fileFilter).toContain('android:mimeType="application/octet-stream"');
	});

	it("allows device backups", () => {
		expect(readBuildFile(MAIN_MANIFEST)).toContain('android:allowBackup="true"');
	});

	it("rotates with the device", () => {
		expect(readBuildFile(MAIN_MANIFEST)).toContain('android:screenOrientation="unspecified"');
	});

	it("has an R8 keep rule for the classes that expo-print declares in android.print", () => {
		expect(readBuildFile("android/app/proguard-rules.pro")).toContain(
			"-keep class android.print.** { *; }",
		);
	});

	it("raises the AsyncStorage database limit to 200 MB", () => {
		expect(readBuildFile("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
	});
});

describe("the iOS project", () => {
	it("has the audio background mode and no other", () => {
		expect(infoPlist.UIBackgroundModes).toEqual(["audio"]);
	});

	it("does not ask for the microphone", () => {
		expect(infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
	});

	it("includes AsyncStorage in device backups", () => {
		expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
	});

	it("owns the .kazoo extension", () => {
		expect(infoPlist.UTExportedTypeDeclarations).toMatchObject([
			{
				UTTypeIdentifier: "app.kazoo.improv.match",
				UTTypeTagSpecification: { "public.filename-extension": ["kazoo"] },
			},
		]);
	});

	it("opens a copy of a match file from another app", () => {
		expect(infoPlist).toMatchObject({
			CFBundleDocumentTypes: [{ LSItemContentTypes: ["app.kazoo.improv.match"] }],
			LSSupportsOpeningDocumentsInPlace: false,
		});
	});

	it("targets iPhone and iPad", () => {
		expect(readBuildFile("ios/Kazoo.xcodeproj/project.pbxproj")).toContain(
			'TARGETED_DEVICE_FAMILY = "1,2";',
		);
	});

	it("lets a screen set the status bar, as react-native-screens requires", () => {
		expect(readBuildFile("ios/Kazoo/Info.plist")).toMatch(
			/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/,
		);
	});

	it("supports landscape", () => {
		expect(infoPlist.UISupportedInterfaceOrientations).toContain(
			"UIInterfaceOrientationLandscapeLeft",
		);
	});

	it("follows the system appearance", () => {
		expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
	});

	it("declares English and French", () => {
		expect(infoPlist.CFBundleLocalizations).toEqual(["en", "fr"]);
	});

	// The App Store requires the camera string because expo-image-picker links the camera API.
	describe.each(["NSPhotoLibraryUsageDescription", "NSCameraUsageDescription"])("%s", (key) => {
		it("defaults to its English translation", () => {
			expect(readBuildFile("ios/Kazoo/Supporting/en.lproj/InfoPlist.strings")).toContain(
				`"${key}" = "${infoPlist[key]}";`,
			);
		});

		it("has a French translation", () => {
			expect(readBuildFile("ios/Kazoo/Supporting/fr.lproj/InfoPlist.strings")).toContain(key);
		});
	});
});
