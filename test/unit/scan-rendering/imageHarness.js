import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

import { createNodeImageServices } from '../../../bench/services/imageServices';

/** The returned object has its services once the suite's tests start. */
export function setUpImageServices() {
  const services = {};
  let rootDirectory;
  beforeAll(async () => {
    rootDirectory = mkdtempSync(join(tmpdir(), 'nameleaf-'));
    Object.assign(services, await createNodeImageServices(rootDirectory));
  });
  afterAll(() => rmSync(rootDirectory, { recursive: true }));
  return services;
}

/** Decodes without Skia. Positions are fractions of the image. */
export async function decodePixels(uri) {
  const { data, info } = await sharp(uri)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const getOffset = (x, y) =>
    (Math.floor(y * height) * width + Math.floor(x * width)) * channels;
  return {
    getColor: (x, y) => [
      ...data.subarray(getOffset(x, y), getOffset(x, y) + 3),
    ],
    listRedValues([left, top], [right, bottom]) {
      const values = [];
      for (let y = top; y < bottom; y += 1 / height) {
        for (let x = left; x < right; x += 1 / width)
          values.push(data[getOffset(x, y)]);
      }
      return values;
    },
  };
}
