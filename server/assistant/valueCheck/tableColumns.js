import { OPPOSITE_NAMES } from './oppositeNames.js';

const MAX_ROW_DISTANCE = 3;
const SENTENCE_END_PATTERN = /[a-z]{4}[.!?](?: |$)/;
const WRAPPED_CELL_PATTERN = /^ ?\(?-?[\d.,]+[^\d\n]{0,12}$/;

const COLUMN_PAIRS = OPPOSITE_NAMES.map(pair =>
  pair.map(words => new RegExp(`\\b(?:${words})\\b`, 'gi')),
);

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

/** Returns the two columns that `text` names, in its order, if it names one pair of opposites and each of them once. */
function parseHeader(text) {
  const pairs = COLUMN_PAIRS.filter(pair =>
    pair.every(column => countMatches(text, column) > 0),
  );
  return pairs.length === 1 &&
    pairs[0].every(column => countMatches(text, column) === 1)
    ? pairs[0].toSorted((left, right) => text.search(left) - text.search(right))
    : null;
}

/** Appends each line that holds only one value to the line before it. */
function listRows(lines) {
  const rows = [];
  for (const { text, values } of lines) {
    if (rows.at(-1)?.values.length > 0 && WRAPPED_CELL_PATTERN.test(text)) {
      rows.at(-1).values.push(...values);
    } else {
      rows.push({ text, values: [...values] });
    }
  }
  return rows;
}

/** Returns the two numbers of each unit that occurs exactly twice in `values`. */
function listCellPairs(values) {
  const numbers = values.filter(
    value =>
      !value.key &&
      !value.rangePartner &&
      !value.isListMarker &&
      !value.isTolerance,
  );
  return [...new Set(numbers.map(({ units }) => units[0]))]
    .map(unit => numbers.filter(({ units }) => units[0] === unit))
    .filter(cells => cells.length === 2);
}

/** Under a header such as "High fire Low fire", sets `column` and `otherColumn` on the two cells of each row. */
export function assignColumns(lines) {
  let columns = null;
  let lastRowIndex = 0;
  listRows(lines).forEach(({ text, values }, index) => {
    const header = values.length === 0 && parseHeader(text);
    if (SENTENCE_END_PATTERN.test(text)) {
      columns = null;
    } else if (header) {
      [columns, lastRowIndex] = [header, index];
    } else if (
      index - lastRowIndex <= MAX_ROW_DISTANCE &&
      columns?.every(column => countMatches(text, column) === 0)
    ) {
      for (const [left, right] of listCellPairs(values)) {
        [left.column, left.otherColumn] = columns;
        [right.otherColumn, right.column] = columns;
        lastRowIndex = index;
      }
    }
  });
}

/** True when `text` names the column beside that of the source `value`, and not its own. */
export const isInOtherColumn = (text, value) =>
  Boolean(value.column) &&
  countMatches(text, value.otherColumn) > 0 &&
  countMatches(text, value.column) === 0;
