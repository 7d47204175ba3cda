const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// Expo's development server calls this on every reload, and Node 20 lacks it.
Promise.withResolvers ??= () => {
	const resolvers = {};
	resolvers.promise = new Promise((resolve, reject) =>
		Object.assign(resolvers, { resolve, reject }),
	);
	return resolvers;
};

const config = getDefaultConfig(__dirname);
// The app's source and node_modules are in the parent directory.
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
