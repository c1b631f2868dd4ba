import { CATALOG_FIELDS } from '@sightglass/domain/catalog';
import { CodedError } from '@sightglass/domain/errors';
import { normalizeSearchText } from '@sightglass/domain/jobSearch';
import { LIMITS } from '@sightglass/domain/limits';
import { getManufacturerKey as getSupplierKey } from '@sightglass/domain/manuals/manualMatching';
import { MAX_PART_NAME_LENGTH } from '@sightglass/domain/records/parts';
import { buildPartSearchText } from '../catalogSearch.js';
import { countFilledCells } from './detectColumns.js';
import { validateColumns } from './findTables.js';
import { createImportError, quoteCell } from './importErrors.js';
import {
  getPriceNotation,
  inferDecimalSeparator,
  readPartNumber,
  readPrice,
  readStock,
  readText,
} from './readCells.js';

const MAX_REPORTED_SKIPPED_ROWS = 10;
const TOTAL_LABEL_PATTERN = /^(grand |sub-?)?(totals?|sum|summe):?$/i;

const MAX_LENGTHS = Object.entries({
  mpn: LIMITS.nameLength,
  manufacturer: LIMITS.nameLength,
  supplier: LIMITS.nameLength,
  description: MAX_PART_NAME_LENGTH,
});

const formatLocation = ({ sheetName }, rowNumber) =>
  sheetName
    ? `Row ${rowNumber} of ${quoteCell(sheetName)}`
    : `Row ${rowNumber}`;

/** Excludes section headings, footnotes, totals and the header's repetitions on later pages. */
function forEachPartRow({ forEachRow, columns, headers }, onRow) {
  forEachRow((cells, rowNumber) => {
    const mpn = readText(cells[columns.mpn]);
    if (
      (countFilledCells(cells) > 1 ||
        /^\S*\d\S*$/.test(mpn.slice(0, LIMITS.nameLength))) &&
      !(mpn && mpn === headers[columns.mpn]) &&
      !TOTAL_LABEL_PATTERN.test(mpn || readText(cells.find(readText)))
    ) {
      onRow(cells, rowNumber);
    }
  });
}

function detectRowFormat(table) {
  const notations = new Set();
  let hasTrailingDelimiters = true;
  forEachPartRow(table, cells => {
    notations.add(getPriceNotation(cells[table.columns.price]));
    hasTrailingDelimiters &&= cells.length > table.headers.length;
  });
  return {
    hasTrailingDelimiters,
    decimalSeparator: inferDecimalSeparator(notations),
  };
}

/** An unquoted delimiter shifts the later cells of its row. Empty extra cells are harmless when every row has them. */
function createShiftValidator({ headers }, { hasTrailingDelimiters }) {
  const columnCount = headers.length;
  return cells => {
    const extraCells = cells.slice(columnCount);
    if (
      hasTrailingDelimiters ? countFilledCells(extraCells) : extraCells.length
    ) {
      throw createImportError(
        `it has ${cells.length} cells, but the header has ${columnCount}. Put quotation marks around a value that contains the separator.`,
      );
    }
  };
}

function createCurrencyValidator() {
  let firstSign;
  return priceCell => {
    const sign = /\p{Sc}/u.exec(priceCell)?.[0];
    firstSign ??= sign;
    if (sign && sign !== firstSign) {
      throw createImportError(
        `the price is in ${sign}, but earlier prices are in ${firstSign}. Use one currency.`,
      );
    }
  };
}

/** Returns `{part}`, or `{skipReason}` for a row that offers no part at a price. */
function readRow(
  cells,
  columns,
  { decimalSeparator, supplier: defaultSupplier },
) {
  const mpn = readPartNumber(cells[columns.mpn]);
  const mpnKey = normalizeSearchText(mpn);
  if (!mpnKey || /^#?n\/a$/.test(mpnKey)) {
    return { skipReason: 'no part number' };
  }
  const price = readPrice(cells[columns.price], decimalSeparator);
  if (price === null) {
    return { skipReason: `no price for ${quoteCell(mpn)}` };
  }
  const part = {
    mpn,
    mpnKey,
    manufacturer: readText(cells[columns.manufacturer]),
    description: readText(cells[columns.description]),
    supplier: readText(cells[columns.supplier]) || readText(defaultSupplier),
    price,
    stock: readStock(cells[columns.stock], decimalSeparator),
  };
  if (!part.supplier) {
    throw createImportError(
      'the file names no supplier. Enter the supplier’s name.',
      'supplier_missing',
    );
  }
  for (const [field, maxLength] of MAX_LENGTHS) {
    if (part[field].length > maxLength) {
      throw createImportError(
        `the ${CATALOG_FIELDS[field].label.toLowerCase()} is longer than ${maxLength} characters.`,
      );
    }
  }
  part.supplierKey = getSupplierKey(part.supplier);
  part.searchText = buildPartSearchText(part);
  return { part };
}

/**
 * Calls `onPart` for each part of `tables`. Throws a CodedError that names the first row which is invalid or ambiguous.
 *
 * @param {{supplier?: string, decimalSeparator?: string}} options
 * @returns {{partCount: number, skippedCount: number, skippedRows: string[]}}
 */
export function readParts(tables, options, onPart) {
  const entryByKey = new Map();
  const skippedRows = [];
  const validateCurrency = createCurrencyValidator();
  let skippedCount = 0;

  function skipRow(table, rowNumber, reason) {
    if (++skippedCount <= MAX_REPORTED_SKIPPED_ROWS) {
      skippedRows.push(`${formatLocation(table, rowNumber)}: ${reason}`);
    }
  }

  function addPart(part, table, rowNumber) {
    const key = [part.mpnKey, part.supplierKey].join('\n');
    const earlier = entryByKey.get(key);
    if (!earlier) {
      entryByKey.set(key, { price: part.price, table, rowNumber });
      onPart(part);
    } else if (earlier.price === part.price) {
      skipRow(table, rowNumber, `${quoteCell(part.mpn)} is listed twice`);
    } else {
      throw createImportError(
        `${quoteCell(part.mpn)} costs ${part.price}. ${formatLocation(earlier.table, earlier.rowNumber)} lists it at ${earlier.price}. Keep one of the two.`,
      );
    }
  }

  for (const table of tables) {
    validateColumns(table);
    const { columns } = table;
    const format = detectRowFormat(table);
    const validateShift = createShiftValidator(table, format);
    const rowOptions = {
      supplier: options.supplier,
      decimalSeparator: options.decimalSeparator ?? format.decimalSeparator,
    };
    forEachPartRow(table, (cells, rowNumber) => {
      try {
        validateShift(cells);
        validateCurrency(cells[columns.price]);
        const { part, skipReason } = readRow(cells, columns, rowOptions);
        if (part) {
          addPart(part, table, rowNumber);
        } else {
          skipRow(table, rowNumber, skipReason);
        }
      } catch (error) {
        throw error instanceof CodedError
          ? createImportError(
              `${formatLocation(table, rowNumber)}: ${error.message}`,
              error.code,
            )
          : error;
      }
    });
  }
  if (entryByKey.size === 0) {
    throw createImportError(
      'No row has both a part number and a price. Check the columns.',
      'invalid_columns',
    );
  }
  return {
    partCount: entryByKey.size,
    skippedCount,
    skippedRows,
  };
}
