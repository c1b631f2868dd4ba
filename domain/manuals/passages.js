import { convertBoxToRectangle } from './boxes.js';
import { listPageChunks } from './manualIndex.js';
import { findPassageRanges } from './passageRanges.js';

const listLines = chunk =>
  chunk.text.split('\n').map((text, offset) => ({
    id: chunk.firstLine + offset,
    text,
    box: chunk.boxes.slice(offset * 4, offset * 4 + 4),
    chunk,
    startsSection: offset === 0 && chunk.hasHeading,
  }));

const listCitableChunks = (index, page) =>
  listPageChunks(index, page).filter(chunk => chunk.isCitable);

const joinLines = lines => lines.map(line => line.text).join('\n');

/** A table row keeps its header in `text`. */
function formatPassage(
  { page, sectionTitle, tableHeader = '' },
  textLines,
  excerptLines,
) {
  const text = joinLines(textLines);
  return {
    page,
    sectionTitle,
    text: text.replace(/\n/g, ' ').includes(tableHeader)
      ? text
      : `${tableHeader}\n${text}`,
    excerpt: joinLines(excerptLines),
    rectangles: excerptLines.map(line => convertBoxToRectangle(line.box)),
  };
}

/** Returns a page's best passage: the `excerpt` with one rectangle per line, inside the wider `text` that a model reads. */
export function buildPassage(index, page, scores) {
  const lines = listCitableChunks(index, page).flatMap(listLines);
  const { anchor, excerptRange, textRange } = findPassageRanges(
    index,
    lines,
    scores,
  );
  return formatPassage(
    lines[anchor].chunk,
    lines.slice(...textRange),
    lines.slice(...excerptRange),
  );
}

/** Returns each citable chunk of a page as a passage, in reading order. */
export const listPagePassages = (index, page) =>
  listCitableChunks(index, page).map(chunk =>
    formatPassage(chunk, listLines(chunk), listLines(chunk)),
  );
