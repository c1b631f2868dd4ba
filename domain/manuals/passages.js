import { convertBoxToRectangle } from './boxes.js';
import { findLeadingCodeTerms } from './faultCodes.js';
import { listPageChunks } from './manualIndex.js';

export const LENGTHS = {
  minExcerpt: 350,
  maxExcerpt: 700,
  text: 1400,
  lead: 250,
  win: 1,
  chunk: 1,
  line: 0.3,
};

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

const continuesSentence = line =>
  /^[a-z(]/.test(line.text) && !/^\(?[a-z][.)] /.test(line.text);

/** Returns the position of the line at which the page's best match starts. */
function findAnchor(index, lines, scores) {
  const lineScores = lines.map(
    ({ id }) =>
      LENGTHS.chunk * (scores.chunks.get(index.chunkIdsByLine[id]) ?? 0) +
      LENGTHS.win * (scores.windows.get(id) ?? 0) +
      LENGTHS.line * (scores.lines.get(id) ?? 0) +
      (scores.codeRows.get(id) ?? 0),
  );
  return lineScores.reduce(
    (best, score, position) => (score > lineScores[best] ? position : best),
    0,
  );
}

/** Returns the end of the range from `start` that reaches `maxLength` or a line for which `isBoundary(line, length)`. */
function findRangeEnd(lines, start, maxLength, isBoundary = () => false) {
  let end = start + 1;
  let length = lines[start].text.length;
  while (
    end < lines.length &&
    length < maxLength &&
    !isBoundary(lines[end], length)
  ) {
    length += lines[end++].text.length;
  }
  return end;
}

/** Returns the start of the range before `end` that reaches `maxLength` or a line for which `isBoundary(line)`. */
function findRangeStart(lines, end, maxLength, isBoundary = () => false) {
  let start = end;
  for (
    let length = 0;
    start > 0 && length < maxLength && !isBoundary(lines[start]);
  ) {
    length += lines[--start].text.length;
  }
  return start;
}

const getCodeShape = line =>
  findLeadingCodeTerms(line.text)[0]?.replace(/[\d.]+/, '');

/** The excerpt covers whole sentences from the anchor, and ends with its section or its row of a fault table. */
function findExcerptRange(lines, anchor, isCodeRow) {
  const start = findRangeStart(
    lines,
    anchor,
    LENGTHS.lead,
    line => isCodeRow || !continuesSentence(line),
  );
  const startsNextRow = line =>
    isCodeRow &&
    getCodeShape(line) === getCodeShape(lines[anchor]) &&
    /^\S+( [A-Z\d]|$)/.test(line.text);
  const end = findRangeEnd(
    lines,
    anchor,
    LENGTHS.maxExcerpt,
    (line, length) =>
      startsNextRow(line) ||
      (line.startsSection && length >= LENGTHS.minExcerpt / 4) ||
      (length >= LENGTHS.minExcerpt &&
        !continuesSentence(line) &&
        !(lines[start].startsSection && line.chunk === lines[start].chunk)),
  );
  return [start, end];
}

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
  const anchor = findAnchor(index, lines, scores);
  const [start, end] = findExcerptRange(
    lines,
    anchor,
    scores.codeRows.has(lines[anchor].id),
  );
  const leadStart = findRangeStart(
    lines,
    start,
    LENGTHS.lead,
    line => line.startsSection,
  );
  const textEnd = Math.max(end, findRangeEnd(lines, leadStart, LENGTHS.text));
  const textStart = Math.min(
    leadStart,
    findRangeStart(lines, textEnd, LENGTHS.text),
  );
  return formatPassage(
    lines[anchor].chunk,
    lines.slice(textStart, textEnd),
    lines.slice(start, end),
  );
}

/** Returns each citable chunk of a page as a passage, in reading order. */
export const listPagePassages = (index, page) =>
  listCitableChunks(index, page).map(chunk =>
    formatPassage(chunk, listLines(chunk), listLines(chunk)),
  );
