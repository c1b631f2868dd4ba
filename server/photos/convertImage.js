import {
  createInvalidInputError,
  createTooLargeError,
} from '@sightglass/domain/errors';
import { LIMITS } from '@sightglass/domain/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// sharp shares libuv's four threads with file access, which a burst of uploads must not starve.
const limitConversions = pLimit(2);

function throwUnreadableImage() {
  throw createInvalidInputError(
    'The file is damaged or is not a JPEG, PNG or WebP image.',
  );
}

async function validateImageHeader(source) {
  const { format, width, height } = await sharp(source, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throwUnreadableImage();
  }
  if (width * height > LIMITS.photoPixels) {
    throw createTooLargeError(
      `The image is larger than the limit of ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
}

/**
 * Validates an untrusted image and encodes it again: upright, at most `maxSize` pixels a side and without metadata.
 * Throws 422 for a file that is not a complete JPEG, PNG or WebP image, and 413 past the pixel limit.
 *
 * @param {string | Buffer} source a file path or a non-empty buffer
 * @param {'jpeg' | 'png'} [options.format] PNG keeps transparency; JPEG puts it on white
 * @returns {Promise<{data: Buffer, width: number, height: number}>}
 */
export async function convertImage(
  source,
  { maxSize, format = 'jpeg', quality = 85 },
) {
  await validateImageHeader(source);
  // The default, 'warning', also rejects the harmless marker errors that some cameras write.
  const image = sharp(source, { failOn: 'error' })
    .autoOrient()
    .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true });
  const encoder =
    format === 'png'
      ? image.png()
      : image.flatten({ background: 'white' }).jpeg({ quality });
  const { data, info } = await limitConversions(() =>
    encoder.toBuffer({ resolveWithObject: true }),
  ).catch(throwUnreadableImage);
  return { data, width: info.width, height: info.height };
}
