import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { THUMBNAIL } from '@doorsill/domain';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';

import { encodePhoto } from './encodePhoto';
import { createImage } from './testing/photoRequests';

describe('encodePhoto', () => {
  it.each(['jpeg', 'png', 'webp'])('converts %s to a JPEG of the same size', async (format) => {
    const { full } = await encodePhoto(await createImage(1200, 900).toFormat(format).toBuffer());

    expect(await sharp(full).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 900,
    });
  });

  it('scales the longer edge of the thumbnail to maxEdgePixels', async () => {
    const { thumbnail } = await encodePhoto(await createImage(600, 1200).jpeg().toBuffer());

    expect(await sharp(thumbnail).metadata()).toMatchObject({
      width: THUMBNAIL.maxEdgePixels / 2,
      height: THUMBNAIL.maxEdgePixels,
    });
  });

  it('renders transparent pixels white', async () => {
    const { full } = await encodePhoto(await createImage().ensureAlpha(0).png().toBuffer());

    expect(new Set(await sharp(full).raw().toBuffer())).toEqual(new Set([255]));
  });

  it('lets a response be compressed ahead of the queued photos', async () => {
    const jpeg = await createImage(2000, 1500).jpeg().toBuffer();
    let encodedCount = 0;
    const encodings = Array.from({ length: 20 }, () =>
      encodePhoto(jpeg).then(() => (encodedCount += 1))
    );
    onTestFinished(() => Promise.all(encodings));
    await Promise.race(encodings);

    await promisify(gzip)('response');

    expect(encodedCount).toBeLessThan(15);
  });

  it('rejects an image of more than 120 megapixels from its header', async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    const heightOffset = jpeg.indexOf('ffc0', 0, 'hex') + 5;
    jpeg.writeUInt16BE(10_000, heightOffset);
    jpeg.writeUInt16BE(12_001, heightOffset + 2);

    await expect(encodePhoto(jpeg)).rejects.toMatchObject({
      code: 'payload_too_large',
      message: expect.stringContaining('12001 × 10000'),
    });
  });
});
