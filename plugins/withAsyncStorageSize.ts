import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** A limit, not an allocation. It covers the old and the new chunks, which coexist in a write. */
const MAX_DATABASE_SIZE_MB = 1024;

/** Raises AsyncStorage's 6 MB database limit on Android. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
