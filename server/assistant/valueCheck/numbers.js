const SMALL_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_WORDS =
  'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const DENOMINATORS = {
  half: 2,
  third: 3,
  quarter: 4,
  eighth: 8,
  sixteenth: 16,
};

const DIGIT_WORD = `(?:${SMALL_WORDS.slice(0, 10).join('|')})\\b`;
const BELOW_HUNDRED = `(?:(?:${TENS_WORDS.join('|')})(?:[ -]${DIGIT_WORD})?|${SMALL_WORDS.join('|')})\\b`;
const BELOW_THOUSAND = `(?:(?:a|${BELOW_HUNDRED})[ -]hundred(?: (?:and )?${BELOW_HUNDRED})?|${BELOW_HUNDRED})`;
const INTEGER_WORDS = `(?:(?:a|${BELOW_THOUSAND}) thousand(?: (?:and )?${BELOW_THOUSAND})?|${BELOW_THOUSAND})`;
const FRACTION_WORDS = `(?:(?:an?|${BELOW_HUNDRED})[ -](?:${Object.keys(DENOMINATORS).join('|')})s?|half|quarter)\\b`;
const NUMBER_WORDS = `(?:${INTEGER_WORDS}[ -]and[ -])?${FRACTION_WORDS}(?: (?:of )?an?\\b)?|${INTEGER_WORDS}(?: point(?: ${DIGIT_WORD})+)?|single(?=[ -]phase)|(?<=\\b(?:wait|for|about|least) )an?(?= (?:hour|minute|inch)\\b)`;

// Only proper fractions with a customary denominator, so that 208/230 and 50/60 stay two numbers.
const FRACTION =
  '(?:1/2|[12]/3|[1-3]/4|[1-4]/5|[1-5]/[67]|[1-7]/[89]|[1-9]/(?:1\\d|20)|1?[13579]/16|[1-3]?[13579]/32|[1-6]?[13579]/64)(?![\\d/]|\\.\\d)';
const GROUPED_DIGITS = '[1-9]\\d{0,2}(?:,\\d{3}| 0\\d\\d)+(?!\\d)(?:\\.\\d+)?';
const DECIMAL =
  '\\d+(?:\\.\\d+|(?<!\\d,\\d+),\\d+(?![\\d]|,\\d))?|(?<!\\.)\\.\\d+';

/** RegExp source for an unsigned number in digits or English words. */
export const NUMBER_SOURCE = `(?:\\d{1,3}[ -])?${FRACTION}|${GROUPED_DIGITS}|${DECIMAL}|${NUMBER_WORDS}`;

const GROUPED_DIGITS_PATTERN = new RegExp(`^${GROUPED_DIGITS}$`);
const FRACTION_WORDS_PATTERN = new RegExp(`^(?:(.+) and )?(${FRACTION_WORDS})`);

function parseIntegerWords(text) {
  let thousands = 0;
  let remainder = 0;
  for (const word of text.split(' ')) {
    if (word === 'thousand') {
      [thousands, remainder] = [remainder, 0];
    } else if (word === 'hundred') {
      remainder *= 100;
    } else if (TENS_WORDS.includes(word)) {
      remainder += (TENS_WORDS.indexOf(word) + 2) * 10;
    } else if (word !== 'and') {
      remainder += SMALL_WORDS.includes(word) ? SMALL_WORDS.indexOf(word) : 1;
    }
  }
  return thousands * 1000 + remainder;
}

function convertWordsToDigits(text) {
  const [, whole, fraction] = FRACTION_WORDS_PATTERN.exec(text) ?? [];
  if (fraction) {
    const [, numerator = 'one', denominator] = /^(?:(.+) )?(\w+?)s?$/.exec(
      fraction,
    );
    return `${parseIntegerWords(whole ?? 'zero')} ${parseIntegerWords(numerator)}/${DENOMINATORS[denominator]}`;
  }
  const [integer, decimals] = text.split(' point ');
  const decimalDigits = decimals?.split(' ').map(parseIntegerWords).join('');
  return `${parseIntegerWords(integer)}${decimalDigits ? `.${decimalDigits}` : ''}`;
}

/**
 * Parses text that matches NUMBER_SOURCE.
 *
 * @returns {{magnitude: number, resolution: number, isFraction: boolean}} `resolution` is the value of the last
 *   significant digit: 0.1 for 3.5, 100 for 4,500
 */
export function parseNumber(text) {
  const digits = /\d/.test(text)
    ? text
    : convertWordsToDigits(text.toLowerCase().replaceAll('-', ' '));
  const [, whole = 0, numerator, denominator] =
    /^(?:(\d+)[ -])?(\d+)\/(\d+)$/.exec(digits) ?? [];
  if (denominator) {
    return {
      magnitude: Number(whole) + numerator / denominator,
      resolution: 1 / denominator,
      isFraction: true,
    };
  }
  const decimal = GROUPED_DIGITS_PATTERN.test(digits)
    ? digits.replace(/[, ]/g, '')
    : digits.replace(',', '.');
  const [integerDigits, decimalDigits] = decimal.split('.');
  const exponent = decimalDigits
    ? -decimalDigits.length
    : (/[1-9](0+)$/.exec(integerDigits)?.[1].length ?? 0);
  return {
    magnitude: Number(decimal),
    resolution: 10 ** exponent,
    isFraction: false,
  };
}
