const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const CAMERA_FEED_PATH = join(__dirname, '../../../test-results/camera.mjpeg');

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
      join(directory, name),
    ),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

const CHROMIUM_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA_FEED_PATH}`,
  ],
};

const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  permissions: ['camera', 'clipboard-read', 'clipboard-write'],
};

module.exports = { CAMERA_FEED_PATH, CHROMIUM_OPTIONS, PHONE_CONTEXT };
