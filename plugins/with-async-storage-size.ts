import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** An upper limit, not an allocation. It fits ten seasons of documents and their backup copies. */
const MAX_DATABASE_SIZE_MB = 200;

/** Raises AsyncStorage's Android database limit from its default of 6 MB. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
	withGradleProperties(config, (gradleConfig) => {
		gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradleConfig.modResults,
			"AsyncStorage_db_size_in_MB",
			String(MAX_DATABASE_SIZE_MB),
		);
		return gradleConfig;
	});

export default withAsyncStorageSize;
