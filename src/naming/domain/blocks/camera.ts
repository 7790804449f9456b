import * as v from 'valibot';

import { createBaseEntries, defineBlock } from './blockDefinition';

/** `value` is the fallback text. */
export const cameraBlock = defineBlock({
  label: 'Camera model',
  schema: v.object(createBaseEntries('camera', 'unknown')),
  describeBlock: () => 'As the camera wrote it',
  createRenderer:
    (block) =>
    ({ source }) =>
      source.metadata.cameraModel === null
        ? { text: block.value, warning: 'No camera model in this photo' }
        : { text: source.metadata.cameraModel },
});
