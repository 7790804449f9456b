const assert = require('node:assert/strict');

const { runAutolinking } = require('./runAutolinking');

const PLATFORMS = [
  {
    platform: 'android',
    listClasses: (module) =>
      (module.projects ?? [])
        .flatMap((project) => project.modules)
        .map((entry) => entry.classifier),
    expectedClasses: [
      'app.nameleaf.documentstorage.DocumentStorageModule',
      'app.nameleaf.pdfpagerenderer.PdfPageRendererModule',
      'expo.modules.mlkitocr.ExpoMlkitOcrModule',
    ],
    expectedSourceBuilds: ['expo-camera'],
  },
  {
    platform: 'apple',
    listClasses: (module) => module.modules.map((entry) => entry.class),
    expectedClasses: ['PdfPageRendererModule', 'ExpoMlkitOcrModule'],
    expectedSourceBuilds: ['expo-image-picker'],
  },
];

for (const target of PLATFORMS) {
  const { platform, listClasses, expectedClasses } = target;
  const { modules, configuration } = runAutolinking('resolve', platform);
  const linkedClasses = modules.flatMap(listClasses);
  for (const className of expectedClasses) {
    assert.ok(
      linkedClasses.includes(className),
      `${className} is not linked on ${platform}`,
    );
  }
  assert.deepEqual(configuration.buildFromSource, target.expectedSourceBuilds);
  console.log(`Linked on ${platform}: ${expectedClasses.join(', ')}`);
}
