import { selectLines, unwrapLines } from './passageLines.js';

// The signal word is alone on its line or precedes punctuation or a sentence; "Warning light is on" is no warning.
const SIGNAL_WORD_PATTERN =
  /^[^\p{L}\d]*(?:(?:DANGER|WARNING|CAUTION|Danger|Warning|Caution)(?: *[:!–—]+\s*| +- +| *(?:\n|$))|(?:DANGER|WARNING|CAUTION|ATTENTION:) +(?=\p{Lu}[\p{Ll} ]))/u;

// A numbered step or heading, or a label.
const NEXT_BLOCK_PATTERN =
  /^(?:\d{1,2}(?:[.)]|(?:\.\d+)+) +\p{Lu}\p{L}{2}|\p{Lu}\p{L}+:|NOTE\b)/u;

// A caption, or one word in capitals such as a translated signal word. Inside a sentence these continue it.
const CAPTION_PATTERN = /^(?:Fig(?:ure|\.)|Table |\p{Lu}{6,}$)/u;

const SIGNAL_WORD_DEFINITION_PATTERN =
  /^(?:indicates|identifies|signifies)\b|\bsignal words?\b|\bthis symbol\b/i;

const MAX_WARNING_LINES = 14;
const MIN_WARNING_WORDS = 4;

// In line heights. The signal word is set apart from its text.
const MAX_LINE_GAP = 1;
const MAX_SIGNAL_WORD_GAP = 3;

/** Returns the gap in line heights from `previous` to a line below it or to its right, and Infinity for any other line. */
function measureGap(previous, { x, y, width, height }) {
  const [right, bottom] = [
    previous.x + previous.width,
    previous.y + previous.height,
  ];
  if (y + height / 2 > bottom) {
    return x < right && x + width > previous.x
      ? Math.max(0, y - bottom) / height
      : Infinity;
  }
  return y + height > previous.y && x >= right
    ? (x - right) / height
    : Infinity;
}

/** Returns a warning's own wording without its signal word. */
export const formatWarning = warning =>
  unwrapLines(warning).replace(SIGNAL_WORD_PATTERN, '');

/**
 * Returns each DANGER, WARNING and CAUTION block in `passage` as a passage. A block follows the page's geometry, because
 * a PDF's reading order often separates a signal word from its text.
 */
export function extractWarnings(passage) {
  const lines = passage.excerpt.split('\n');
  const { rectangles } = passage;

  function findNextIndex(indexes) {
    const lastIndex = indexes.at(-1);
    const gaps = rectangles.map((rectangle, index) =>
      indexes.includes(index)
        ? Infinity
        : measureGap(rectangles[lastIndex], rectangle),
    );
    const nextIndex = gaps.indexOf(Math.min(...gaps));
    const line = lines[nextIndex];
    const lastLine = lines[lastIndex];
    const isAfterSignalWord = lastLine.replace(SIGNAL_WORD_PATTERN, '') === '';
    const isEnd =
      gaps[nextIndex] >
        (isAfterSignalWord ? MAX_SIGNAL_WORD_GAP : MAX_LINE_GAP) ||
      SIGNAL_WORD_PATTERN.test(line) ||
      (!isAfterSignalWord && NEXT_BLOCK_PATTERN.test(line)) ||
      (lastLine.endsWith('.') &&
        (nextIndex !== lastIndex + 1 || CAPTION_PATTERN.test(line))) ||
      (indexes.length > MAX_WARNING_LINES && /^\P{Ll}/u.test(line));
    return isEnd ? null : nextIndex;
  }

  function extendBlock(indexes) {
    const nextIndex = findNextIndex(indexes);
    return nextIndex === null ? indexes : extendBlock([...indexes, nextIndex]);
  }

  return lines
    .flatMap((line, index) =>
      SIGNAL_WORD_PATTERN.test(line)
        ? [selectLines(passage, extendBlock([index]))]
        : [],
    )
    .filter(warning => {
      const text = formatWarning(warning);
      return (
        text.split(/\s+/).length >= MIN_WARNING_WORDS &&
        !SIGNAL_WORD_DEFINITION_PATTERN.test(text)
      );
    });
}
