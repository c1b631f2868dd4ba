import { BOX_SCALE } from './boxes.js';
import { findLeadingCodeTerms } from './faultCodes.js';

// In characters.
const LENGTHS = {
  minExcerpt: 450,
  maxExcerpt: 700,
  minRow: 12,
  minSection: 120,
  sectionLead: 600,
  lead: 250,
  text: 1400,
};
// Of the windows that hold the same matches, this selects the one that starts at a match.
const FIRST_LINE_WEIGHT = 0.1;
const MAX_LINE_GAP = 0.2 * BOX_SCALE;

const CODE_ROW_START =
  /^([A-Za-z]+ ){0,2}?(\S*\d\S*|[A-Z]{2})( [^a-z]| flash| blink|$)/;

const continuesSentence = line =>
  /^[a-z(]/.test(line.text) && !/^\(?[a-z][.)] /.test(line.text);

/** Returns the position of the line at which the page's best match starts. */
function findAnchor(index, lines, scores) {
  const lineScores = lines.map(
    ({ id }) =>
      (scores.chunks.get(index.chunkIdsByLine[id]) ?? 0) +
      (scores.windows.get(id) ?? 0) +
      FIRST_LINE_WEIGHT * (scores.lines.get(id) ?? 0) +
      (scores.codeRows.get(id) ?? 0),
  );
  return lineScores.reduce(
    (best, score, position) => (score > lineScores[best] ? position : best),
    0,
  );
}

/** Returns the end of the range from `start` that reaches `maxLength` or a line for which `isBoundary` holds. */
function findRangeEnd(lines, start, maxLength, isBoundary = () => false) {
  let end = start + 1;
  let length = lines[start].text.length;
  while (
    end < lines.length &&
    length < maxLength &&
    !isBoundary(lines[end], length, lines[end - 1])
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

const areApart = (first, second) =>
  Math.max(first.box[1] - second.box[3], second.box[1] - first.box[3]) >
  MAX_LINE_GAP;

/** Returns 'lettered' for a line that starts with a code such as E4 or LC, 'numeric' for one such as 31, or null. */
function getCodeShape({ text }) {
  const [term] = findLeadingCodeTerms(text);
  if (term) {
    return /[a-z]/.test(term) ? 'lettered' : 'numeric';
  }
  return /^[A-Z]{2} [A-Z][a-z]/.test(text) ? 'lettered' : null;
}

/** Returns the start of the anchor's section where that is near and its title matches, otherwise of its sentence. */
function findExcerptStart(lines, anchor, hasMatchingTitle) {
  const sectionStart = findRangeStart(
    lines,
    anchor,
    LENGTHS.sectionLead,
    line => line.startsSection,
  );
  return hasMatchingTitle && lines[sectionStart].startsSection
    ? sectionStart
    : findRangeStart(
        lines,
        anchor,
        LENGTHS.lead,
        line => !continuesSentence(line),
      );
}

/** Returns the range of a fault table's row: it ends at the next line that starts with a code of the same form. */
function findCodeRowRange(lines, anchor) {
  const codeShape = getCodeShape(lines[anchor]);
  const endsRow = (line, length) =>
    length >= LENGTHS.minRow &&
    getCodeShape(line) === codeShape &&
    CODE_ROW_START.test(line.text);
  // A code that stands alone under a heading names that whole section.
  const sectionStart = findRangeStart(
    lines,
    anchor,
    LENGTHS.minSection,
    line => line.startsSection,
  );
  const namesSection =
    lines[sectionStart].startsSection && !lines[anchor].text.includes(' ');
  return [
    namesSection ? sectionStart : anchor,
    findRangeEnd(lines, anchor, LENGTHS.maxExcerpt, endsRow),
  ];
}

/** Returns the range of whole sentences around the anchor, within its section. */
function findSentenceRange(lines, anchor, hasMatchingTitle) {
  const endsExcerpt = (line, length, previous) =>
    line.startsSection
      ? length >= LENGTHS.minSection || areApart(previous, line)
      : !continuesSentence(line) &&
        (length >= LENGTHS.minExcerpt || areApart(previous, line));
  return [
    findExcerptStart(lines, anchor, hasMatchingTitle),
    findRangeEnd(lines, anchor, LENGTHS.maxExcerpt, endsExcerpt),
  ];
}

/** Returns the range of the rows that match in a table of values or parts. */
function findTableRowRange(lines, anchor, scores) {
  const minScore = scores.lines.get(lines[anchor].id);
  return [
    findRangeStart(
      lines,
      anchor,
      LENGTHS.lead,
      line => !continuesSentence(line),
    ),
    findRangeEnd(
      lines,
      anchor,
      LENGTHS.maxExcerpt,
      line =>
        !continuesSentence(line) && (scores.lines.get(line.id) ?? 0) < minScore,
    ),
  ];
}

function findExcerptRange(index, lines, anchor, scores) {
  const { id, chunk, text, startsSection } = lines[anchor];
  if (scores.codeRows.has(id)) {
    return findCodeRowRange(lines, anchor);
  }
  const isValueRow =
    chunk.tableHeader &&
    !chunk.intents.symptom &&
    !startsSection &&
    /\d.*[^.]$/.test(text);
  return isValueRow && scores.lines.has(id)
    ? findTableRowRange(lines, anchor, scores)
    : findSentenceRange(
        lines,
        anchor,
        scores.titles.has(index.chunkIdsByLine[id]),
      );
}

/** Widens the excerpt's range, mostly forwards, since causes and remedies follow the line that names a fault. */
function findTextRange(lines, [start, end]) {
  const leadStart = findRangeStart(
    lines,
    start,
    LENGTHS.lead,
    line => line.startsSection,
  );
  const textEnd = Math.max(end, findRangeEnd(lines, leadStart, LENGTHS.text));
  return [
    Math.min(leadStart, findRangeStart(lines, textEnd, LENGTHS.text)),
    textEnd,
  ];
}

/** Finds the best match in a page's `lines`. Each range is `[start, end]` in `lines`, with `end` excluded. */
export function findPassageRanges(index, lines, scores) {
  const anchor = findAnchor(index, lines, scores);
  const excerptRange = findExcerptRange(index, lines, anchor, scores);
  return {
    anchor,
    excerptRange,
    textRange: findTextRange(lines, excerptRange),
  };
}
