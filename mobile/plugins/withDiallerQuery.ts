import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

// From Android 11, canOpenURL finds only the apps that match a declared VIEW intent.
const DIALLER_QUERY = {
  intent: [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'tel' } }],
    },
  ],
};

const withDiallerQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { queries } = manifestConfig.modResults.manifest;
    // A repeated prebuild reads the manifest that the previous one wrote.
    const isDeclared = queries.some(
      ({ intent }) => intent?.[0]?.data?.[0]?.$['android:scheme'] === 'tel'
    );
    if (!isDeclared) queries.push(DIALLER_QUERY);
    return manifestConfig;
  });

export default withDiallerQuery;
