export const LIST_MARKER_PATTERN =
  /^(?:(?:step )?\d{1,2}[.):]|[a-z][.)]|[•▪●■–-])\s+/i;

// A line below this fraction of the passage's width ends a paragraph or a table cell.
const SHORT_LINE_FRACTION = 0.7;

/** Joins consecutive chunks of one page into a passage. Only the first keeps a repeated table header. */
export const mergeChunks = ([first, ...rest]) => ({
  ...first,
  text: [first.text, ...rest.map(chunk => chunk.excerpt)].join('\n'),
  excerpt: [first, ...rest].map(chunk => chunk.excerpt).join('\n'),
  rectangles: [first, ...rest].flatMap(chunk => chunk.rectangles),
});

/** Returns the passage that consists of the excerpt's lines at `lineIndexes`. */
export function selectLines(passage, lineIndexes) {
  const lines = passage.excerpt.split('\n');
  const text = lineIndexes.map(index => lines[index]).join('\n');
  return {
    ...passage,
    text,
    excerpt: text,
    rectangles: lineIndexes.map(index => passage.rectangles[index]),
  };
}

export const sliceLines = (passage, startIndex, endIndex) =>
  selectLines(
    passage,
    [...passage.excerpt.split('\n').keys()].slice(startIndex, endIndex),
  );

/** Returns the excerpt with a space for each line break inside a sentence. Character offsets are unchanged. */
export function unwrapLines({ excerpt, rectangles }) {
  const lines = excerpt.split('\n');
  const shortWidth =
    SHORT_LINE_FRACTION *
    Math.max(...rectangles.map(rectangle => rectangle.width));
  const isBlockStart = index =>
    LIST_MARKER_PATTERN.test(lines[index]) ||
    (/^\p{Lu}/u.test(lines[index]) &&
      (/[.!?:]$/.test(lines[index - 1]) ||
        rectangles[index - 1].width < shortWidth));
  return lines.reduce(
    (text, line, index) => text + (isBlockStart(index) ? '\n' : ' ') + line,
  );
}
