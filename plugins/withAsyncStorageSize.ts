import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** AsyncStorage caps its Android database at 6 MB by default, and then rejects every write. */
const withAsyncStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, gradleConfig => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes)
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;
