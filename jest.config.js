const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// West of UTC, so that a test fails when code confuses a local calendar date with a UTC one.
process.env.TZ = "America/Montreal";

function createProject(platform, testMatch) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		resolver: "react-native-reanimated/jest/resolver",
		testMatch,
		modulePathIgnorePatterns: ["<rootDir>/.tmp/", "<rootDir>/dev/dist/"],
		moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
		setupFiles: ["react-native-gesture-handler/jestSetup"],
		setupFilesAfterEnv: ["<rootDir>/test/jest-setup.ts"],
		// Paper depends on `color`, which ships only as an ES module.
		transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
			pattern.replace("(?!(", "(?!(color|"),
		),
	};
}

/** Tests that render (.tsx) run on both platforms, the others once. */
module.exports = {
	projects: [
		createProject("ios", ["**/*.test.ts", "**/*.test.tsx"]),
		createProject("android", ["**/*.test.tsx"]),
	],
	// Rendered tests accumulate memory, so a worker that grows past this is restarted.
	workerIdleMemoryLimit: "2GB",
	testTimeout: 120_000,
};
