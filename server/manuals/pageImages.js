import { createInvalidInputError } from '@sightglass/domain/errors';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { createSharedMediaKey } from '../media/mediaKeys.js';
import { createThreadPool } from '../threadPool.js';

/** Pixels on the long side of a page, by size name. */
export const PAGE_IMAGE_SIZES = { thumbnail: 480, standard: 2200, large: 4096 };

// Bounds the memory of bitmaps that wait for encoding.
const MAX_CONCURRENT_RENDERS = 3;

const runInRenderThread = createThreadPool({
  moduleUrl: import.meta.resolve('./pdf/pdfOperations.js'),
  maxThreadCount: 2,
  timeoutMs: 60_000,
});

async function renderPageImage(filePath, pageNumber, longSidePixels) {
  const bitmap = await runInRenderThread('renderPage', {
    filePath,
    pageNumber,
    longSidePixels,
  });
  if (!bitmap) {
    throw createInvalidInputError(`Page ${pageNumber} of this PDF is damaged.`);
  }
  const { pixels, width, height } = bitmap;
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp({ quality: 80, effort: 1 })
    .toBuffer();
}

/** Returns `getPageImage(manual, page, size)`, which renders a page as WebP once and keeps it in the media store. */
export function createPageImageCache({ mediaStore, logger }) {
  const pendingRenders = new Map();
  const limitConcurrency = pLimit(MAX_CONCURRENT_RENDERS);

  async function renderAndStore(key, manual, page, size) {
    const image = await limitConcurrency(
      renderPageImage,
      mediaStore.getPath(manual.fileKey),
      page,
      PAGE_IMAGE_SIZES[size],
    );
    // Citations must open while the media volume is full.
    await mediaStore
      .write(key, image)
      .catch(error => logger.warn({ err: error }, 'page image was not cached'));
    return image;
  }

  return function getPageImage(manual, page, size) {
    const key = createSharedMediaKey(manual.id, 'webp', `${page}-${size}`);
    return mediaStore.read(key).catch(() => {
      if (!pendingRenders.has(key)) {
        pendingRenders.set(
          key,
          renderAndStore(key, manual, page, size).finally(() =>
            pendingRenders.delete(key),
          ),
        );
      }
      return pendingRenders.get(key);
    });
  };
}
