import { extractValues, getIdentifierKey } from './extractValues.js';
import { normalizeNotation } from './normalizeNotation.js';
import { splitPhrases } from './splitPhrases.js';
import { assignColumns } from './tableColumns.js';
import { matchUnit } from './units.js';
import { listPairs } from './valuePairs.js';

const UNIT_START_PATTERN = /(?<![\p{L}\d°])[\p{L}°%]/gu;

// Spellings that are also ordinary words or letters. They name a column's unit only inside brackets.
const AMBIGUOUS_UNIT_PATTERN =
  /^(?:[a-z]|in|min|second|turns?|times|met(?:er|re)|foot|day|week|month|year)$/i;

const CONNECTORS =
  'and|or|of|to|for|with|the|than|above|below|code|at|by|from|between|within|after|until|about|approximately|least|most|every|is|are|be|exceeds?|reach(?:es)?';

// A sentence continues in a line that starts in lower case or with a unit, after a line that ends in a connector, and
// from prose into a line that starts with the quantity that ends its clause.
const LINE_WRAP_PATTERN = new RegExp(
  [
    ' ?\\n ?(?=[a-z]{2}|(?:°[FC]|μ[AF]|V[AD]C|PSIG?|RPM|CFM)\\b(?! ?[\\d(-]))',
    `(?<=,| (?:${CONNECTORS})) ?\\n ?(?=\\w|-\\d)(?!\\d{1,2}[.)] )`,
    '(?<=(?: [a-z-]+){3}) ?\\n ?(?=-?\\d+(?:[.,]\\d+)? ?(?!flash|blink|time)[A-Za-z°μΩ%]{1,7}[.,;](?! ?\\d))',
  ].join('|'),
  'g',
);

const ENTRY_PREFIX_PATTERN = /^ ?(?:(?:error|fault|alarm|status|code) ){0,2}$/i;
const ENTRY_TITLE_PATTERN = /^[ :=[("-]{0,4}[A-Z\n]/;

const LETTER_CODE_PATTERN = /\b[A-Za-z][A-Z]{1,2}\b/g;
const SPACED_CODE_PATTERN = /\b[B-Z] \d{1,3}\b(?![.,]\d)/g;
const POUNDS_AND_OUNCES_PATTERN = /^\d+ ?lbs?[., ]+[\d.]+ ?oz$/i;
const SPACED_THOUSANDS_PATTERN = /^\d{1,3} \d{3}(?![\d.,])/;

/** Returns the units in `line` that follow no number, such as those of "Pressure (psig)". */
function listHeaderUnits(text, line) {
  const headerUnits = [];
  let endIndex = 0;
  let valueIndex = 0;
  for (const match of line.text.matchAll(UNIT_START_PATTERN)) {
    const index = line.startIndex + match.index;
    while (line.values[valueIndex]?.endIndex <= index) {
      valueIndex++;
    }
    const isConsumed =
      index < endIndex || line.values[valueIndex]?.startIndex <= index;
    const unit = !isConsumed && matchUnit(text, index);
    if (!unit) {
      continue;
    }
    const [before, spelling, after] = [
      line.text.slice(Math.max(0, match.index - 2), match.index),
      text.slice(index, unit.endIndex),
      text.slice(unit.endIndex, unit.endIndex + 3),
    ];
    const isDelimited =
      (/(?:[([|,/-] ?|^)$/.test(before) &&
        /^\.? ?(?:[)\]|/:\n]|$)/.test(after)) ||
      /^\.? ?[([]/.test(after);
    if (isDelimited || !AMBIGUOUS_UNIT_PATTERN.test(spelling)) {
      headerUnits.push(unit.units);
      endIndex = unit.endIndex;
    }
  }
  return headerUnits;
}

/**
 * Sets `headerUnits` on each number without a unit: the units named in its own line, otherwise those of the last header.
 * A row with one number per unit is matched by position.
 */
function assignHeaderUnits(text, lines) {
  let tableUnits = [];
  let isHeaderOpen = false;
  for (const line of lines) {
    const lineUnits = listHeaderUnits(text, line);
    const numbers = line.values.filter(
      value =>
        !value.key &&
        value.units.length === 0 &&
        !value.isListMarker &&
        !value.isCode,
    );
    const rowUnits = lineUnits.length > 0 ? lineUnits : tableUnits;
    numbers.forEach((number, index) => {
      number.headerUnits =
        numbers.length === rowUnits.length ? [rowUnits[index]] : rowUnits;
    });
    // The unit of a row such as "Charge (oz) 42" belongs to that row alone.
    const isHeader =
      lineUnits.length > 0 &&
      !(numbers.length > 0 && /\d\)? ?$/.test(line.text));
    if (isHeader) {
      const isNewTable = !isHeaderOpen && numbers.length === 0;
      tableUnits = isNewTable ? lineUnits : [...tableUnits, ...lineUnits];
    }
    // A header spans lines until the first row of several numbers.
    isHeaderOpen = numbers.length < 2 && (isHeaderOpen || isHeader);
  }
}

/** Returns second readings of ambiguous text: "dF" and "E 01" as codes, "1 450 rpm" and "7 lb 8 oz" as one number. */
function listAlternativeValues(text, line) {
  const codes = [LETTER_CODE_PATTERN, SPACED_CODE_PATTERN]
    .flatMap(pattern => line.text.match(pattern) ?? [])
    .map(code => ({ key: getIdentifierKey(code), units: [] }));
  const numbers = line.values.slice(1).flatMap((value, index) => {
    const previous = line.values[index];
    const pairText = text.slice(previous.startIndex, value.endIndex);
    if (POUNDS_AND_OUNCES_PATTERN.test(pairText)) {
      return [
        { ...previous, magnitude: previous.magnitude + value.magnitude / 16 },
      ];
    }
    return value.units.length > 0 && SPACED_THOUSANDS_PATTERN.test(pairText)
      ? [{ ...value, magnitude: previous.magnitude * 1000 + value.magnitude }]
      : [];
  });
  return [...codes, ...numbers];
}

/** Sets `isEntryKey` on each code or flash count that starts an entry of a fault table or parameter list. */
function markEntryKeys(text, lines) {
  lines.forEach(({ startIndex, values: [value] }) => {
    if (
      value &&
      !value.isListMarker &&
      ENTRY_PREFIX_PATTERN.test(text.slice(startIndex, value.startIndex))
    ) {
      value.isEntryKey =
        value.units.length > 0
          ? value.units[0].dimension === 'repetitionCount'
          : !value.isWord &&
            ENTRY_TITLE_PATTERN.test(text.slice(value.endIndex));
    }
  });
}

/** Parses text that can verify a reply into `lines`, `phrases`, `pairs` and `values`. Each value names its `line`. */
export function parseSource(sourceText) {
  const text = normalizeNotation(sourceText).replace(LINE_WRAP_PATTERN, ' ');
  const values = extractValues(text);
  let valueIndex = 0;
  const lines = [...text.matchAll(/[^\n]+/g)].map(match => {
    const line = { text: match[0], startIndex: match.index, values: [] };
    while (values[valueIndex]?.startIndex < match.index + match[0].length) {
      line.values.push(values[valueIndex++]);
    }
    return line;
  });
  assignHeaderUnits(text, lines);
  assignColumns(lines);
  markEntryKeys(text, lines);
  return {
    lines,
    pairs: listPairs(text, values),
    phrases: splitPhrases(text, values),
    values: lines.flatMap(line =>
      [...line.values, ...listAlternativeValues(text, line)].map(value =>
        Object.assign(value, { line }),
      ),
    ),
  };
}
