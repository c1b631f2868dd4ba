import { BOX_SCALE, mergeBoxes } from '@sightglass/domain/manuals/boxes';
import { pdfium, runtime, withMemory } from './pdfium.js';

const SCRATCH_BYTES = 256;
const ROTATION_SAMPLE_STEP = 16;
const LINE_FEED = 10;
// PDFium reports a hyphen that breaks a word at the end of a line as U+0002, with no line feed after it.
const LINE_END_HYPHEN = 2;
const BOLD_FONT_NAME = /bold|black|heavy|demi|-bd/i;

// The Symbol font's glyphs, which PDFs often map to the private use area.
const SYMBOL_FONT_CHARACTERS = {
  '\uf02d': '-',
  '\uf057': 'Ω',
  '\uf06d': 'µ',
  '\uf0a3': '≤',
  '\uf0b0': '°',
  '\uf0b1': '±',
  '\uf0b3': '≥',
  '\uf0b4': '×',
};

// Some PDF producers position the letter after a ligature with a space.
const SPACE_AFTER_LIGATURE = /((?<![Ww]i-?)fi|fl) (?!oz\b)(?=[a-z])/g;

const isSpace = codePoint => codePoint <= 32 || codePoint === 0xa0;

/** Returns `{text, firstIndex, lastIndex, endsLine}` for each word, in PDFium's reading order. */
function readWords(textPage) {
  const words = [];
  const characterCount = pdfium.FPDFText_CountChars(textPage);
  let word = null;
  for (let index = 0; index < characterCount; index++) {
    const codePoint = pdfium.FPDFText_GetUnicode(textPage, index);
    if (!isSpace(codePoint) || codePoint === LINE_END_HYPHEN) {
      if (!word) {
        word = {
          text: '',
          firstIndex: index,
          lastIndex: index,
          endsLine: false,
        };
        words.push(word);
      }
      word.text +=
        codePoint === LINE_END_HYPHEN
          ? '-'
          : String.fromCodePoint(Math.min(codePoint, 0x10ffff));
      word.lastIndex = index;
    }
    if (isSpace(codePoint)) {
      word = null;
    }
    if (
      (codePoint === LINE_FEED || codePoint === LINE_END_HYPHEN) &&
      words.length > 0
    ) {
      words.at(-1).endsLine = true;
    }
  }
  return words;
}

/** Reads character geometry and style through the `scratch` buffer. */
function createCharacterReader(page, textPage, scratch) {
  const readFloats = () =>
    runtime.HEAPF32.subarray(scratch / 4, scratch / 4 + 4);

  function convertPoint(x, y) {
    pdfium.FPDF_PageToDevice(
      page,
      0,
      0,
      BOX_SCALE,
      BOX_SCALE,
      0,
      x,
      y,
      scratch,
      scratch + 4,
    );
    const [deviceX, deviceY] = [0, 1].map(offset =>
      Math.min(BOX_SCALE, Math.max(0, runtime.HEAP32[scratch / 4 + offset])),
    );
    return [deviceX, deviceY, deviceX, deviceY];
  }

  return {
    /** Returns `[minX, minY, maxX, maxY]` in PDF user space. */
    readBounds(index) {
      pdfium.FPDFText_GetLooseCharBox(textPage, index, scratch);
      const values = readFloats();
      return [values[0], values[3], values[2], values[1]];
    },
    readFontSize(index) {
      pdfium.FPDFText_GetMatrix(textPage, index, scratch);
      const matrix = readFloats();
      const scale = Math.hypot(matrix[2], matrix[3]);
      return (
        Math.round(pdfium.FPDFText_GetFontSize(textPage, index) * scale * 2) / 2
      );
    },
    isBold(index) {
      const byteCount = pdfium.FPDFText_GetFontInfo(
        textPage,
        index,
        scratch,
        SCRATCH_BYTES,
        0,
      );
      return (
        byteCount > 0 &&
        byteCount <= SCRATCH_BYTES &&
        BOLD_FONT_NAME.test(runtime.UTF8ToString(scratch))
      );
    },
    /** Applies the page's rotation and crop box. */
    convertToBox: ([minX, minY, maxX, maxY]) =>
      mergeBoxes(convertPoint(minX, minY), convertPoint(maxX, maxY)),
  };
}

/** True when `next` continues the row of `previous`, or its column where the text runs sideways. */
function isOnSameLine(previous, next) {
  const overlapsOnAxis = axis => {
    const center = (next[axis] + next[axis + 2]) / 2;
    return center >= previous[axis] && center <= previous[axis + 2];
  };
  const isTall = previous[3] - previous[1] > previous[2] - previous[0];
  return overlapsOnAxis(1) || (isTall && overlapsOnAxis(0));
}

function groupWordsIntoLines(words, reader) {
  const lines = [];
  let line = null;
  for (const word of words) {
    const bounds = mergeBoxes(
      reader.readBounds(word.firstIndex),
      reader.readBounds(word.lastIndex),
    );
    if (!line || !isOnSameLine(line.bounds, bounds)) {
      line = { words: [], bounds };
      lines.push(line);
    }
    line.words.push(word);
    line.bounds = mergeBoxes(line.bounds, bounds);
    if (word.endsLine) {
      line = null;
    }
  }
  return lines;
}

/** Expands ligatures. An unprintable character becomes a space, so that the digits around it never join. */
const cleanText = text =>
  text
    .replace(/[\ufb00-\ufb06]/g, ligature => ligature.normalize('NFKC'))
    .replace(/\u00ad/g, '-')
    .replace(/\p{C}/gu, character => SYMBOL_FONT_CHARACTERS[character] ?? ' ')
    .replace(/\s+/g, ' ')
    .replace(SPACE_AFTER_LIGATURE, '$1')
    .trim();

/** Returns the clockwise quarter turns that make most of the text upright, from a sample of its characters. */
function findUprightRotation(textPage) {
  const characterCount = pdfium.FPDFText_CountChars(textPage);
  const votes = [0, 0, 0, 0];
  for (let index = 0; index < characterCount; index += ROTATION_SAMPLE_STEP) {
    const quarterTurns = Math.round(
      pdfium.FPDFText_GetCharAngle(textPage, index) / (Math.PI / 2),
    );
    votes[(4 - quarterTurns) % 4] += !pdfium.FPDFText_IsGenerated(
      textPage,
      index,
    );
  }
  return votes.indexOf(Math.max(...votes));
}

/** PDFium orders text by its displayed position, so sideways text is read with the page turned upright. */
function loadTextPage(page) {
  const textPage = pdfium.FPDFText_LoadPage(page);
  const displayedRotation = pdfium.FPDFPage_GetRotation(page);
  const uprightRotation = findUprightRotation(textPage);
  if (uprightRotation === displayedRotation) {
    return textPage;
  }
  pdfium.FPDFText_ClosePage(textPage);
  pdfium.FPDFPage_SetRotation(page, uprightRotation);
  const uprightTextPage = pdfium.FPDFText_LoadPage(page);
  pdfium.FPDFPage_SetRotation(page, displayedRotation);
  return uprightTextPage;
}

/** Returns the visible lines of `page`: `{text, box, fontSize, isBold}`. A style applies to both ends of the line. */
export function readPageLines(page) {
  const textPage = loadTextPage(page);
  try {
    return withMemory(SCRATCH_BYTES, scratch => {
      const reader = createCharacterReader(page, textPage, scratch);
      return groupWordsIntoLines(readWords(textPage), reader)
        .map(({ words, bounds }) => {
          const endIndexes = [words[0].firstIndex, words.at(-1).firstIndex];
          return {
            text: cleanText(words.map(word => word.text).join(' ')),
            box: reader.convertToBox(bounds),
            fontSize: Math.min(...endIndexes.map(reader.readFontSize)),
            isBold: endIndexes.every(reader.isBold),
          };
        })
        .filter(({ text, box }) => text && box[2] > box[0] && box[3] > box[1]);
    });
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}
