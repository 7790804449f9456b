const { execFileSync } = require('node:child_process');

/** Returns the parsed output of an `expo-modules-autolinking` command. */
function runAutolinking(command, platform) {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', command, '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  return JSON.parse(output);
}

module.exports = { runAutolinking };
