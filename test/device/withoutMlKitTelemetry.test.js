import withoutMlKitTelemetry from '../../plugins/withoutMlKitTelemetry';

const OTHER_SERVICE = { $: { 'android:name': '.OtherService' } };
const REMOVAL_MARKER = {
  $: {
    'android:name':
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'tools:node': 'remove',
  },
};

async function applyPlugin(service) {
  const application = { $: { 'android:name': '.MainApplication' }, service };
  const { modResults } = await withoutMlKitTelemetry({}).mods.android.manifest({
    modRequest: {},
    modResults: { manifest: { $: {}, application: [application] } },
  });
  return modResults.manifest;
}

test.each([
  ['no services', undefined, [REMOVAL_MARKER]],
  ['another service', [OTHER_SERVICE], [OTHER_SERVICE, REMOVAL_MARKER]],
  ['an earlier marker', [REMOVAL_MARKER], [REMOVAL_MARKER]],
])('a manifest with %s gets one removal marker', async (_, input, expected) => {
  const manifest = await applyPlugin(input);
  expect(manifest.application[0].service).toEqual(expected);
});

test('declares the tools namespace', async () => {
  const manifest = await applyPlugin([]);
  expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
});
