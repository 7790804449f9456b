const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const { join, relative } = require('node:path');

const DEVELOPMENT_PATH = /^\/?(dev|test|bench)\//;

const exportDirectory = process.argv[2];

function readExportedJson(path) {
  return JSON.parse(readFileSync(join(exportDirectory, path), 'utf8'));
}

function printFileSize(label, path) {
  console.log(`${label}: ${Math.ceil(statSync(path).size / 1024)} KB`);
}

function assertNoDevelopmentPaths(paths) {
  assert.deepEqual(
    paths.filter((path) => DEVELOPMENT_PATH.test(path)),
    [],
  );
}

const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of ['android', 'ios']) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readExportedJson(`${bundle}.map`);
  // Also fails if the path format changes, which would defeat the next check.
  assert.ok(
    sources.includes('/src/device/index.ts'),
    `The ${platform} bundle lacks the device services`,
  );
  assertNoDevelopmentPaths(sources);
  printFileSize(`${platform} bundle`, join(exportDirectory, bundle));
}

const assetPaths = Object.values(readExportedJson('assetmap.json'))
  .flatMap((asset) => asset.files)
  .map((path) => relative('.', path));
assertNoDevelopmentPaths(assetPaths);
for (const path of assetPaths) printFileSize(path, path);
