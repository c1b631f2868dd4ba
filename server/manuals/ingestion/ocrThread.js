// Runs in a worker thread, so that a timeout or a crash of the OCR engine costs one page and not the process.
import { groupBy } from '@sightglass/domain/groupBy';
import { BOX_SCALE } from '@sightglass/domain/manuals/boxes';
import englishData from '@tesseract.js-data/eng';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { renderPage } from '../pdf/pdfOperations.js';
import { isInMargin } from './pageLayout.js';
import { selectLegibleLines } from './textQuality.js';

// 300 dpi on a Letter page.
const LONG_SIDE_PIXELS = 3300;
const DOTS_PER_INCH = 300;
const MIN_INK_SHARE = 0.003;
const MIN_ORIENTATION_CONFIDENCE = 2;
const MIN_WORD_CONFIDENCE = 60;
const UNREADABLE_VALUE = '[?]';

const createEngine = engineMode =>
  createWorker(
    englishData.code,
    engineMode,
    { langPath: englishData.langPath, cacheMethod: 'none' },
    { debug_file: '/dev/null' },
  );

// Only the legacy engine detects orientation.
const [recognizer, orientationDetector] = await Promise.all(
  [OEM.LSTM_ONLY, OEM.TESSERACT_ONLY].map(createEngine),
);
await recognizer.setParameters({ tessedit_pageseg_mode: PSM.AUTO });

function eraseLines({ pixels, width, height }, lines) {
  for (const { box } of lines) {
    const [left, top, right, bottom] = box.map((value, index) =>
      Math.round((value / BOX_SCALE) * (index % 2 ? height : width)),
    );
    for (let row = top; row < bottom; row++) {
      pixels.fill(255, (row * width + left) * 4, (row * width + right) * 4);
    }
  }
}

function isBlank({ pixels }) {
  let darkSampleCount = 0;
  for (let offset = 1; offset < pixels.length; offset += 4) {
    darkSampleCount += pixels[offset] < 200;
  }
  return darkSampleCount < (MIN_INK_SHARE * pixels.length) / 4;
}

const encodeImage = ({ pixels, width, height }, degrees) =>
  sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .rotate(degrees)
    .toColourspace('b-w')
    .withMetadata({ density: DOTS_PER_INCH })
    .png({ compressionLevel: 1 })
    .toBuffer({ resolveWithObject: true });

/** Returns the clockwise rotation, in degrees, that makes the text upright. */
async function detectRotation(bitmap) {
  const { data } = await orientationDetector.detect(
    (await encodeImage(bitmap, 0)).data,
  );
  return data.orientation_confidence >= MIN_ORIENTATION_CONFIDENCE
    ? data.orientation_degrees
    : 0;
}

/** Converts pixel bounds in the image rotated by `degrees` to a box on the displayed page. */
function convertToPageBox({ x0, y0, x1, y1 }, { width, height }, degrees) {
  let box = [x0 / width, y0 / height, x1 / width, y1 / height];
  for (let remaining = degrees; remaining > 0; remaining -= 90) {
    const [left, top, right, bottom] = box;
    box = [top, 1 - right, bottom, 1 - left];
  }
  return box.map(fraction => Math.round(fraction * BOX_SCALE));
}

const isConfident = word => word.confidence >= MIN_WORD_CONFIDENCE;

/** Line art is recognized as short, uncertain words. */
const isTextLine = ({ words }) =>
  words.filter(word => isConfident(word) && /[a-z]{3}|\d/i.test(word.text))
    .length *
    3 >=
  words.length;

// A misread digit would pass for a value of the manual.
const formatWord = word =>
  isConfident(word) || !/\d/.test(word.text) ? word.text : UNREADABLE_VALUE;

async function recognizeLines(bitmap) {
  const degrees = await detectRotation(bitmap);
  const { data: image, info } = await encodeImage(bitmap, degrees);
  const { data } = await recognizer.recognize(image, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .filter(isTextLine)
    .map(line => ({
      text: line.words.map(formatWord).join(' '),
      box: convertToPageBox(line.bbox, info, degrees),
      fontSize: null,
      isBold: false,
    }));
}

function containsCenter([left, top, right, bottom], box) {
  const [x, y] = [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2];
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** A recognized line takes the position and style of the garbled line under it. The others follow the text layer. */
function mergeLines(lines, legibleLines, recognizedLines) {
  const legible = new Set(legibleLines);
  const replacements = groupBy(recognizedLines, ({ box }) =>
    lines.find(line => !legible.has(line) && containsCenter(line.box, box)),
  );
  const replaceLine = line =>
    (replacements.get(line) ?? []).map(({ text, box }) => ({
      ...line,
      text,
      box,
    }));
  return [
    ...lines.flatMap(line => (legible.has(line) ? line : replaceLine(line))),
    ...(replacements.get(undefined) ?? []),
  ];
}

/**
 * Recognizes the text that the page's legible `lines` do not cover.
 *
 * @returns {Promise<{lines: object[], textStatus: 'read' | 'unreadable'}>} a blank page counts as read
 */
export async function recognizePage({ filePath, pageNumber, lines }) {
  const legibleLines = selectLegibleLines(lines);
  const bitmap = renderPage({
    filePath,
    pageNumber,
    longSidePixels: LONG_SIDE_PIXELS,
  });
  eraseLines(bitmap, legibleLines);
  if (legibleLines.length === lines.length && isBlank(bitmap)) {
    return { lines, textStatus: 'read' };
  }
  const recognizedLines = await recognizeLines(bitmap);
  // A drawing with a legible caption and no labels has nothing more to read.
  const lacksText =
    legibleLines.length < lines.length || lines.every(isInMargin);
  return lacksText && recognizedLines.length === 0
    ? { lines, textStatus: 'unreadable' }
    : {
        lines: mergeLines(lines, legibleLines, recognizedLines),
        textStatus: 'read',
      };
}
