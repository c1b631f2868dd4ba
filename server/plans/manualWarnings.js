import { sliceLines, unwrapLines } from './passageLines.js';

// The signal word is alone on its line or precedes punctuation or a sentence; "Warning light is on" is no warning.
const SIGNAL_WORD_PATTERN =
  /^[^\p{L}\d]*(?:(?:DANGER|WARNING|CAUTION|Danger|Warning|Caution)(?: *[:!–—]+\s*| +- +| *(?:\n|$))|(?:DANGER|WARNING|CAUTION) +(?=\p{Lu}\p{Ll}))/u;

const NEXT_BLOCK_PATTERN =
  /^(?:\d{1,2}(?:\.\d+)*[.)]? +\p{Lu}\p{Ll}|\p{Lu}\p{L}+:|NOTE|NOTICE|IMPORTANT|Fig|Table)/u;

const MAX_WARNING_LINES = 14;
const MIN_WARNING_WORDS = 4;

// In line heights. The signal word is set apart from its text.
const MAX_LINE_GAP = 1;
const MAX_SIGNAL_WORD_GAP = 3;

function isDirectlyBelow(rectangle, previous, maxGap) {
  const gap = (rectangle.y - previous.y - previous.height) / rectangle.height;
  return rectangle.y > previous.y - previous.height && gap <= maxGap;
}

/** Returns a warning's own wording without its signal word. */
export const formatWarning = warning =>
  unwrapLines(warning).replace(SIGNAL_WORD_PATTERN, '');

/** Returns each DANGER, WARNING and CAUTION block in `passage` as a passage. */
export function extractWarnings(passage) {
  const lines = passage.excerpt.split('\n');
  const { rectangles } = passage;

  function findEndIndex(startIndex) {
    const isEnd = (line, index) =>
      index > startIndex &&
      (SIGNAL_WORD_PATTERN.test(line) ||
        NEXT_BLOCK_PATTERN.test(line) ||
        (index - startIndex > MAX_WARNING_LINES && /^\P{Ll}/u.test(line)) ||
        !isDirectlyBelow(
          rectangles[index],
          rectangles[index - 1],
          index === startIndex + 1 ? MAX_SIGNAL_WORD_GAP : MAX_LINE_GAP,
        ));
    const endIndex = lines.findIndex(isEnd);
    return endIndex < 0 ? lines.length : endIndex;
  }

  return lines
    .flatMap((line, index) =>
      SIGNAL_WORD_PATTERN.test(line)
        ? [sliceLines(passage, index, findEndIndex(index))]
        : [],
    )
    .filter(
      warning =>
        formatWarning(warning).split(/\s+/).length >= MIN_WARNING_WORDS,
    );
}
