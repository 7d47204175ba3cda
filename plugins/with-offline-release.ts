import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Removes Android's INTERNET permission in the release source set, which overrides the main and
 * library manifests. `blockedPermissions` would also disconnect development builds from Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		"android",
		async (modConfig) => {
			const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/release");
			await mkdir(directory, { recursive: true });
			await writeFile(path.join(directory, "AndroidManifest.xml"), RELEASE_MANIFEST);
			return modConfig;
		},
	]);

export default withOfflineRelease;
