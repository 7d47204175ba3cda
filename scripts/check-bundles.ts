import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

// Checks the output of `expo export --source-maps` for the two phone platforms.

const BUNDLE_DIRECTORY = ".tmp/bundles/_expo/static/js";
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|test)\/|\.test\.tsx?$/;

function checkBundle(platform: string): void {
	const directory = path.join(BUNDLE_DIRECTORY, platform);
	const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
	if (!fileName) throw new Error(`${directory} has no Hermes bytecode file`);

	const bundlePath = path.join(directory, fileName);
	const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
	const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
	if (developmentSources.length > 0)
		throw new Error(`the ${platform} bundle includes ${developmentSources.join(", ")}`);

	const sizeBytes = statSync(bundlePath).size;
	if (sizeBytes > MAX_BYTECODE_BYTES) {
		throw new RangeError(
			`the ${platform} bundle must be at most ${MAX_BYTECODE_BYTES} bytes, received ${sizeBytes}`,
		);
	}
	console.log(`${platform}: ${sizeBytes} bytes of bytecode from ${sources.length} modules`);
}

checkBundle("ios");
checkBundle("android");
