const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { join } = require('node:path');

const repositoryRoot = join(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];

module.exports = withNativeWind(config, {
  input: join(repositoryRoot, 'global.css'),
  configPath: join(repositoryRoot, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
});
