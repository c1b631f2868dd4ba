import { NUMBER_SOURCE, parseNumber } from './numbers.js';
import { matchUnit } from './units.js';

const TOKEN_START_PATTERN =
  /(?<![\p{L}\d])(?:[a-z\d]|\.(?=\d))|(?<=[a-z]{4})\d/giu;
const NUMBER_PATTERN = new RegExp(NUMBER_SOURCE, 'iy');

// E1, dF2, E-01, R-410A and CAP-45-5; 12-3456-78; section 7.2.1. A pair such as L1-L2 is two identifiers.
const IDENTIFIER_PATTERN =
  /[A-Z]{1,2}\d{1,2}(?=-[A-Z]{1,2}\d{1,2}(?![\w-]))|(?:[A-Za-z]{1,3}|[A-Z]+(?:-[A-Z]+)*-?|[A-Za-z]-|[A-Z]\.)\d[A-Za-z\d]*(?:-+[A-Z\d]+(?![a-z])|\.\d+)*|\d+(?:-\d[A-Z\d]*){2,}(?![\d/.]\d|\/)|\d+(?:\.\d+){2,}/y;
const DIGIT_LED_IDENTIFIER_PATTERN =
  /[\d.,]+(?!(?:st|nd|rd|th)\b)[A-Za-z][A-Za-z\d]*(?:-+[A-Z\d]+(?![a-z]))*|\d{4,}(?:-[A-Z\d]+)+\b/y;
const LETTER_CODE_PATTERN =
  /(?<=\b(?:[Cc]ode|[Ee]rror|[Ff]ault|[Aa]larm):? )(?!LED)[A-Za-z][A-Z]{1,2}\b/y;

const CODE_LABEL_PATTERN =
  /\b(?:code|error|fault|alarm|warning|status|part|p\/n)s?(?: no\.?| number)? #?$/i;
const SERIES_LABEL_PATTERN =
  /\b(?:(?<terminal>terminal|pin|wire|contact)|(?<parameter>parameter|menu|function)|(?<switch>switch|dip|jumper))(?:e?s)?(?: no\.?| number)? #?$/i;
const SERIES_SEPARATOR_PATTERN =
  /^(?: |, ?| ?[-/&] ?|,? (?:and|or|to|through) )#?$/;
const PART_NUMBER_PATTERN = /^\d{6,}(?<!00)$/;
const RANGE_SEPARATOR_PATTERN =
  /^ ?(?:--?|~|\.\.\.|-?to-?|through|thru) ?\+?$/i;
const LIST_SEPARATOR_PATTERN = /^(?: ?(?:\/|±|\+|x) ?|,? (?:and|or) \+?)$/i;
const LIST_MARKER_PATTERN = /(?<=(?:^|\n) ?)\d{1,2}[.)] /y;
const NOUN_PATTERN =
  / (?!(?:and|or|to|on|in|at|for|with|is|when|if|but|then|of|before|after|means|indicates)\b)[a-z]/iy;
const MAX_UNCHECKED_NUMBER_WORD = 10;
const CONTEXT_LENGTH = 24;

function matchAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0];
}

/** Case and separators do not distinguish identifiers, nor does the zero padding of a short code: E-01 is E1. */
export const getIdentifierKey = text =>
  text
    .toUpperCase()
    .replace(/[- ]|(?<!\d)\./g, '')
    .replace(/^([A-Z]{1,3})0{1,2}(?=\d{1,2}$)/, '$1');

function readIdentifier(pattern, text, startIndex) {
  const match = matchAt(pattern, text, startIndex);
  return (
    match && {
      key: getIdentifierKey(match),
      units: [],
      startIndex,
      endIndex: startIndex + match.length,
    }
  );
}

/** A hyphen is a sign unless it joins the number to a word or continues an ascending range, as in "120 -140". */
function hasMinusSign(text, index, magnitude, previous) {
  const followsLowerNumber =
    previous?.endIndex === index - 2 &&
    text[index - 2] === ' ' &&
    previous.magnitude >= 0 &&
    previous.magnitude < magnitude;
  return (
    text[index - 1] === '-' &&
    /^[\s([:=/~<>≤≥|,.]?$/.test(text[index - 2] ?? '') &&
    !followsLowerNumber
  );
}

/** Returns what a number without a unit is the name of: 'terminal' for "pin 3", 'part' for "480117". */
function getSeries(textBefore, numberText) {
  if (PART_NUMBER_PATTERN.test(numberText)) {
    return 'part';
  }
  const { groups = {} } =
    SERIES_LABEL_PATTERN.exec(textBefore.replace(/ ?\n/g, ' ')) ?? {};
  return Object.keys(groups).find(series => groups[series]);
}

function readNumber(text, index, previous) {
  const numberText = matchAt(NUMBER_PATTERN, text, index);
  if (!numberText) {
    return null;
  }
  const numberEndIndex = index + numberText.length;
  const isWord = !/\d/.test(numberText);
  const unitIndex =
    numberEndIndex + (/[ -]/.test(text[numberEndIndex] ?? '') ? 1 : 0);
  const candidate = matchUnit(text, unitIndex);
  // "two in a row" and "one C terminal" hold no unit.
  const unit = isWord && candidate?.endIndex - unitIndex < 3 ? null : candidate;
  const identifier =
    !unit &&
    !isRangeStart(text, index) &&
    readIdentifier(DIGIT_LED_IDENTIFIER_PATTERN, text, index);
  if (identifier) {
    return identifier;
  }
  const number = parseNumber(numberText);
  const endIndex = unit?.endIndex ?? numberEndIndex;
  const isSigned = hasMinusSign(text, index, number.magnitude, previous);
  const isNegative = isSigned || text.startsWith(' below zero', endIndex);
  const textBefore = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  return {
    ...number,
    magnitude: isNegative ? -number.magnitude : number.magnitude,
    units: unit?.units ?? [],
    isWord,
    isFollowedByNoun:
      !unit &&
      !number.isFraction &&
      Boolean(matchAt(NOUN_PATTERN, text, endIndex)),
    isCode: !unit && CODE_LABEL_PATTERN.test(textBefore),
    isTolerance: /± ?$/.test(textBefore),
    series: unit ? undefined : getSeries(textBefore, numberText),
    isListMarker: Boolean(matchAt(LIST_MARKER_PATTERN, text, index)),
    startIndex: isSigned ? index - 1 : index,
    endIndex,
  };
}

/** Distinguishes the range 1200-1400 from the part number 326100-401. */
function isRangeStart(text, index) {
  const [low, high] = matchAt(/\d+-\d+/y, text, index)?.split('-') ?? [];
  return Number(low) < Number(high);
}

/** Marks both ends of each range, and gives "3.2 to 3.8 psi" and "208/230 V" the unit of their last number. */
function linkNumbers(text, values) {
  for (let index = values.length - 2; index >= 0; index--) {
    const [left, right] = [values[index], values[index + 1]];
    if (left.key || right.key || left.isCode || left.isListMarker) {
      continue;
    }
    const separator = text.slice(left.endIndex, right.startIndex);
    const isRange =
      RANGE_SEPARATOR_PATTERN.test(separator) ||
      (separator === ' and ' && text.endsWith('etween ', left.startIndex));
    if (
      left.units.length === 0 &&
      (isRange || LIST_SEPARATOR_PATTERN.test(separator))
    ) {
      left.units = right.units;
      left.hasInheritedUnit = true;
    }
    if (isRange && left.units[0]?.dimension === right.units[0]?.dimension) {
      left.rangePartner = right;
      right.rangePartner = left;
    }
  }
}

/** Gives each number of "terminals 1, 2 and 5" the series of the first. A number that inherited a unit has none. */
function extendSeries(values) {
  values.forEach((value, index) => {
    if (value.key || value.units.length > 0) {
      value.series = undefined;
    } else if (
      SERIES_SEPARATOR_PATTERN.test(value.precedingText) &&
      values[index - 1]?.series !== 'part'
    ) {
      value.series ??= values[index - 1]?.series;
    }
  });
}

/**
 * Returns the values in normalized `text`, in order, each with `startIndex`, `endIndex` and `units`. An identifier (fault
 * code, part number, terminal) has a `key`; a number has a `magnitude`.
 */
export function extractValues(text) {
  const values = [];
  for (const { index } of text.matchAll(TOKEN_START_PATTERN)) {
    const previous = values.at(-1);
    const value =
      index >= (previous?.endIndex ?? 0) &&
      (readIdentifier(IDENTIFIER_PATTERN, text, index) ??
        readNumber(text, index, previous) ??
        readIdentifier(LETTER_CODE_PATTERN, text, index));
    if (value) {
      value.precedingText = text
        .slice(previous?.endIndex, value.startIndex)
        .slice(-CONTEXT_LENGTH);
      values.push(value);
    }
  }
  linkNumbers(text, values);
  extendSeries(values);
  return values;
}

/** List numbering and small counts in words ("one of the two wires") state no value. */
export const isClaim = value =>
  !value.isListMarker &&
  !(
    value.isWord &&
    !value.isCode &&
    value.units.length === 0 &&
    Math.abs(value.magnitude) <= MAX_UNCHECKED_NUMBER_WORD
  );
