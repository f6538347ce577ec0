import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

// Android's default limit of 6 MB would stop a large portfolio from saving.
const DATABASE_SIZE_MB = 200;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB)
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;
