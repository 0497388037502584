import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** Sets the size limit of AsyncStorage's Android database, which is 6 MB by default. */
export const withStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return modConfig;
  });
