import {
  createInvalidInputError,
  createTooLargeError,
} from '@sightglass/domain/errors';
import { LIVE_LIMITS } from '@sightglass/domain/realtime/protocol';
import sharp from 'sharp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// A scene is a square greyscale thumbnail. Sizes are in its pixels, differences in grey levels of 255.
const MAX_SHIFT = 6;
const BLOCK_SIZE = 12;
const BLOCKS_PER_SIDE = 8;
const SCENE_SIZE = BLOCKS_PER_SIDE * BLOCK_SIZE + 2 * MAX_SHIFT;
const MAX_DIFFERENCE_SPREAD = 80;
const MIN_CONTRAST = 16;

const SHIFTS = Array.from(
  { length: 2 * MAX_SHIFT + 1 },
  (_, index) => index - MAX_SHIFT,
).sort((left, right) => Math.abs(left) - Math.abs(right));
const SHIFT_OFFSETS = SHIFTS.flatMap(y => SHIFTS.map(x => y * SCENE_SIZE + x));

const listGridOffsets = (sideCount, spacing) =>
  Array.from(
    { length: sideCount ** 2 },
    (_, index) =>
      spacing *
      (Math.floor(index / sideCount) * SCENE_SIZE + (index % sideCount)),
  );
const PIXEL_OFFSETS = listGridOffsets(BLOCK_SIZE, 1);
const BLOCK_OFFSETS = listGridOffsets(BLOCKS_PER_SIDE, BLOCK_SIZE).map(
  offset => offset + MAX_SHIFT * (SCENE_SIZE + 1),
);

function rejectAsUnreadable() {
  throw createInvalidInputError('A frame must be a JPEG image.');
}

/** Returns the scene of a camera frame. Throws 413 or 422 unless `jpeg` is a JPEG image within the size limit. */
export async function readScene(jpeg) {
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    rejectAsUnreadable();
  }
  const image = sharp(jpeg);
  const { width, height } = await image.metadata().catch(rejectAsUnreadable);
  if (Math.max(width, height) > LIVE_LIMITS.frameSize) {
    throw createTooLargeError(
      `A frame may be at most ${LIVE_LIMITS.frameSize} px on its longer side.`,
    );
  }
  return image
    .resize(SCENE_SIZE, SCENE_SIZE, { fit: 'fill' })
    .greyscale()
    .blur()
    .raw()
    .toBuffer()
    .catch(rejectAsUnreadable);
}

/** Compares the spread of the pixel differences, so a change of exposure does not count but a changed digit does. */
function isSameBlock(left, leftOffset, right, rightOffset) {
  let minimum = Infinity;
  let maximum = -Infinity;
  return PIXEL_OFFSETS.every(offset => {
    const difference = left[leftOffset + offset] - right[rightOffset + offset];
    minimum = Math.min(minimum, difference);
    maximum = Math.max(maximum, difference);
    return maximum - minimum <= MAX_DIFFERENCE_SPREAD;
  });
}

const hasMatchForEachBlock = (left, right) =>
  BLOCK_OFFSETS.every(offset =>
    SHIFT_OFFSETS.some(shift =>
      isSameBlock(left, offset, right, offset + shift),
    ),
  );

/** Each block may match anywhere within MAX_SHIFT, which absorbs hand tremor. */
export const isSameScene = (left, right) =>
  hasMatchForEachBlock(left, right) && hasMatchForEachBlock(right, left);

/** A covered lens, or a tablet that was put down, shows nothing to describe. */
export const isBlankScene = scene =>
  Math.max(...scene) - Math.min(...scene) < MIN_CONTRAST;
