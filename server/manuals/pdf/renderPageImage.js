import { createInvalidInputError } from '@sightglass/domain/errors';
import sharp from 'sharp';
import { createPdfThreads } from './pdfThreads.js';

const runInPdfThread = createPdfThreads(2);

/** Renders a page as displayed, and returns it as a sharp pipeline. */
export async function renderPageImage(filePath, pageNumber, longSidePixels) {
  const bitmap = await runInPdfThread('renderPage', {
    filePath,
    pageNumber,
    longSidePixels,
  });
  if (!bitmap) {
    throw createInvalidInputError(`Page ${pageNumber} of this PDF is damaged.`);
  }
  const { pixels, width, height } = bitmap;
  return sharp(pixels, { raw: { width, height, channels: 4 } }).removeAlpha();
}
