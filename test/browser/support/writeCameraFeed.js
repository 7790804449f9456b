import { cpSync } from 'node:fs';

import { CAMERA_FEED_PATH } from './chromium';
import { getSamplePath } from './inputFiles';

/** An MJPEG stream with one frame is a JPEG file. */
export default function writeCameraFeed() {
  cpSync(getSamplePath('receipt.jpg'), CAMERA_FEED_PATH);
}
