//  A code's term is "#", its letters and its number without leading zeros, so that
// E-01, E:1 and e1 are one term. A code without letters, and a flash count, is "#" and the number.
const LETTER_CODE =
  /\b(?:([a-z]{1,3})[-:.]?|([b-hj-z]|er|err|ch|al) )(\d{1,4})\b(?!\.\d)/g;
const NAMED_NUMBER =
  /\b(?:code|error|err|fault|alarm|alert|status|warning|lockout)s?(?: (?:number|no|of|is))?[ .:#-]*(\d{1,4}(?:\.\d)?)\b/g;
const FLASH_COUNT =
  /\b(\d{1,2})[ x-]*(?:(?:red|green|amber|yellow|led|quick|slow|fast|rapid|times?) )*(?:flash|blink)|(?:flash|blink)[a-z]* (?:[a-z]+ ){0,2}(\d{1,2})\b/g;
// Two-digit codes are flashed as short flashes for the tens, then long flashes for the ones.
const FLASH_PAIR = /\b(\d) (?:short|quick|fast)\D{1,25}(\d) (?:long|slow)\b/g;
const LEADING_CODE =
  /^\W*(?:(?:error|fault|alarm|status|code) )*([a-z]{0,3})[-: ]?(\d{1,4}(?:\.\d)?)(?:[ :,-]|$)/;

const formatCodeTerm = (letters, digits) => `#${letters}${Number(digits)}`;

const findMatches = (text, pattern, getTerm) =>
  [...text.matchAll(pattern)].map(getTerm);

/** Returns the term of a code's number alone: "#e5" and "#5.1" give "#5". */
export const getNumberTerm = term => term.replace(/[a-z]+|\.\d$/g, '');

/** Returns the parts of normalized `text` that spell codes. */
export const findCodeWording = text =>
  [LETTER_CODE, NAMED_NUMBER, FLASH_PAIR, FLASH_COUNT]
    .flatMap(pattern => text.match(pattern) ?? [])
    .join(' ');

/** Returns the terms of the codes in normalized `text`. */
export function findCodeTerms(text) {
  if (!/\d/.test(text)) {
    return [];
  }
  const pairs = findMatches(text, FLASH_PAIR, match =>
    formatCodeTerm('', match[1] + match[2]),
  );
  return [
    ...findMatches(text, LETTER_CODE, match =>
      formatCodeTerm(match[1] ?? match[2], match[3]),
    ),
    ...findMatches(text, NAMED_NUMBER, match => formatCodeTerm('', match[1])),
    ...(pairs.length > 0
      ? pairs
      : findMatches(text, FLASH_COUNT, match =>
          formatCodeTerm('', match[1] ?? match[2]),
        )),
  ];
}

/** Returns the terms of a code that starts a line, as in the first column of a fault table. */
export function findLeadingCodeTerms(line) {
  const match = LEADING_CODE.exec(line.toLowerCase());
  const term = match && formatCodeTerm(match[1], match[2]);
  return term ? [...new Set([term, getNumberTerm(term)])] : [];
}

/** Returns the lettered code that starts a line, as printed. */
export const findLeadingCode = line =>
  /^[A-Z][A-Za-z]?[-:]?\d{1,4}\b/.exec(line)?.[0];
