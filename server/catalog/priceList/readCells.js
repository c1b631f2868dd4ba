import { parseAmount } from '@sightglass/domain/amounts';
import { MAX_PART_PRICE } from '@sightglass/domain/records/parts';
import { removeUnstorableCharacters } from '@sightglass/domain/schemas';
import { createImportError, quoteCell } from './importErrors.js';

const MAX_PRICE_DECIMALS = 6;
const MAX_STOCK = 1_000_000_000;
// Spreadsheets keep 15 significant digits.
const MAX_EXACT_NUMBER = 1e15;
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u2060\uFEFF]/g;
// Anything but printable Latin-1 with single spaces.
const IRREGULAR_TEXT_PATTERN = /[^ -~¡-ÿ]| {2}/;
// Digits with up to two decimals have one reading.
const PLAIN_NUMBER_PATTERN = /^\d{1,15}([.,]\d\d?)?$/;
const EXPONENT_PATTERN = /^\d([.,]\d+)?E[+-]\d+$/i;
const FORMULA_ERROR_PATTERN = /^#.*!$/;
const SOLD_OUT_PATTERN = /^(out of stock|no stock|sold out|none|no|nil)$/i;
// "10+", "> 50" and "12 pcs" each state a quantity that is available.
const STOCK_DECORATION =
  /^[>≥]=?|\+$|(pcs?|pieces?|ea|each|units?|in stock)\.?$/gi;

export function readText(cell) {
  const text = String(cell ?? '');
  return IRREGULAR_TEXT_PATTERN.test(text)
    ? removeUnstorableCharacters(text)
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(/\s{2,}|[^\S ]/g, ' ')
        .trim()
        .normalize()
    : text.trim();
}

function rejectDate(cell, label) {
  if (cell instanceof Date) {
    throw createImportError(
      `the spreadsheet turned the ${label} into a date. Change the cell's format and type the value again.`,
    );
  }
}

/** Unwraps `="007"` and `'007`, which keep leading zeros in a spreadsheet. */
export function readPartNumber(cell) {
  rejectDate(cell, 'part number');
  const text = readText(cell).replace(/^="(.*)"$|^'/, '$1');
  const hasLostDigits =
    typeof cell === 'number'
      ? cell >= MAX_EXACT_NUMBER
      : /^\d([.,]\d+)?E\+\d+$/i.test(text);
  if (hasLostDigits) {
    throw createImportError(
      `the spreadsheet rounded the part number to ${quoteCell(text)}. Format the column as text and enter it again.`,
    );
  }
  return text;
}

/** Returns null for a cell that states no number, such as "Call", "n/a" or "#DIV/0!". */
function readNumber(cell, label, decimalSeparator) {
  rejectDate(cell, label);
  if (typeof cell === 'number') {
    return cell;
  }
  const text = readText(cell).normalize('NFKC');
  if (!/\p{Nd}/u.test(text) || FORMULA_ERROR_PATTERN.test(text)) {
    return null;
  }
  if (PLAIN_NUMBER_PATTERN.test(text) || EXPONENT_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const { value, error, isAmbiguous } = parseAmount(text, { decimalSeparator });
  if (isAmbiguous) {
    throw createImportError(
      `the ${label} ${quoteCell(text)} is ambiguous: its separator can mark decimals or thousands. Choose the file's decimal separator.`,
      'ambiguous_number',
    );
  }
  if (error) {
    throw createImportError(`the ${label} ${quoteCell(text)} is not a number.`);
  }
  return value;
}

export function readPrice(cell, decimalSeparator) {
  const price = readNumber(cell, 'price', decimalSeparator);
  if (price < 0 || price > MAX_PART_PRICE) {
    throw createImportError(
      `the price ${quoteCell(cell)} is not between 0 and ${MAX_PART_PRICE.toLocaleString('en-US')}.`,
    );
  }
  return price && Number(price.toFixed(MAX_PRICE_DECIMALS));
}

/** Returns null for an unknown quantity. A negative one, which means back orders, is 0. */
export function readStock(cell, decimalSeparator) {
  const quantity =
    typeof cell === 'string'
      ? readText(cell).replace(STOCK_DECORATION, '')
      : cell;
  if (SOLD_OUT_PATTERN.test(quantity)) {
    return 0;
  }
  const stock = readNumber(quantity, 'stock', decimalSeparator);
  if (stock % 1 !== 0 || stock > MAX_STOCK) {
    throw createImportError(
      `the stock ${quoteCell(cell)} is not a whole number of parts.`,
    );
  }
  return stock && Math.max(stock, 0);
}

/** Prices that differ only in their digits have one notation, and use the same separator. */
export const getPriceNotation = cell =>
  typeof cell === 'string' ? cell.replace(/[2-9]/g, '1') : '';

/** Returns the decimal separator that the unambiguous price `notations` agree on, if there is one. */
export function inferDecimalSeparator(notations) {
  const separators = new Set(
    [...notations]
      .map(text => parseAmount(text).decimalSeparator)
      .filter(Boolean),
  );
  return separators.size === 1 ? [...separators][0] : undefined;
}
