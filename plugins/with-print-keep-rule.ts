import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

const KEEP_RULE = "-keep class android.print.** { *; }";

/**
 * expo-print declares two classes in `android.print` to reach package-private constructors, and
 * ships no keep rule. R8 could move them out of that package in a release build.
 */
const withPrintKeepRule: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		"android",
		async (modConfig) => {
			const rulesPath = path.join(
				modConfig.modRequest.platformProjectRoot,
				"app/proguard-rules.pro",
			);
			const rules = await readFile(rulesPath, "utf8");
			if (!rules.includes(KEEP_RULE)) await writeFile(rulesPath, `${rules}\n${KEEP_RULE}\n`);
			return modConfig;
		},
	]);

export default withPrintKeepRule;
