const { transform, transformIgnorePatterns } = require("jest-expo/jest-preset");

const SOURCE_PATTERN = "\\.[jt]sx?$";
const [babelJestPath] = transform[SOURCE_PATTERN];

// West of UTC, so that a test fails when code confuses a local calendar date with a UTC one.
process.env.TZ = "America/Montreal";

/** Compiles as Metro does for a phone: for Hermes, with the React Compiler on app code only. */
function createTransform(platform) {
	const caller = { name: "metro", bundler: "jest", engine: "hermes", platform };
	const createEntry = (callerOptions) => [
		babelJestPath,
		{ babelrc: false, caller: { ...caller, ...callerOptions } },
	];
	return {
		"/node_modules/.+\\.(m?js|jsx|tsx?)$": createEntry({ isNodeModule: true }),
		[SOURCE_PATTERN]: createEntry({ supportsReactCompiler: true }),
	};
}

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
		transform: createTransform(platform),
		transformIgnorePatterns: [
			// hucre and Paper's `color` ship only as ES modules.
			...transformIgnorePatterns.map((pattern) => pattern.replace("(?!(", "(?!(color|hucre|")),
			// Already compiled to CommonJS, with no worklets.
			"/node_modules/react-native-(paper|paper-dates|screens|svg)/lib/commonjs/",
		],
	};
}

module.exports = {
	projects: [
		createProject("ios", ["**/*.test.{ts,tsx}", "!**/*.android.test.tsx"]),
		createProject("android", ["**/test/acceptance/*.test.tsx", "**/*.android.test.tsx"]),
	],
	// The default leaves a core to the main process, which is mostly idle.
	maxWorkers: "100%",
	// On a busy machine, a worker needs more than the default 500 ms to release its heap and exit.
	workerGracefulExitTimeout: 5000,
	testTimeout: 120_000,
};
