const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// ML Kit logs through Google's data transport library, which finds its upload
// backend in this service's metadata and drops events when there is none.
const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

module.exports = function withoutMlKitTelemetry(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { ensureToolsAvailable, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const manifest = ensureToolsAvailable(modConfig.modResults);
    const application = getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE,
    );
    application.service = [
      ...otherServices,
      {
        $: {
          'android:name': BACKEND_DISCOVERY_SERVICE,
          'tools:node': 'remove',
        },
      },
    ];
    return modConfig;
  });
};
