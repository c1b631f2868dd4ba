import * as XLSX from '@e965/xlsx';
import { CodedError } from '@sightglass/domain/errors';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import {
  detectHeader,
  findBest,
  MAX_HEADER_ROW_NUMBER,
} from './detectColumns.js';
import {
  createCellLimitError,
  createImportError,
  createRowLimitError,
} from './importErrors.js';

const DELIMITERS = ['\t', ';', ',', '|'];
// A spreadsheet can save all of its 1,048,576 rows, the empty ones included.
const MAX_PARSED_ROWS = 1_100_000;
const MAX_PARSED_CELLS = 25_000_000;
const MAX_EXPANDED_WORKBOOK_BYTES = 500 * 1024 * 1024;
const ZERO_PADDED_FORMAT = /^0[0\\" -]*0$/;
// The signatures of .xlsx (ZIP) and of .xls or an encrypted workbook (OLE).
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
// The decoder's replacement character, or the NUL that UTF-16 puts beside each Latin letter.
const UNDECODABLE_CHARACTER = /\uFFFD|\0\w\0/;

/** Title rows and decimal commas mislead a guess from field counts, so the delimiter that yields a header wins. */
const selectDelimiter = text =>
  findBest(DELIMITERS, delimiter => {
    const { data } = Papa.parse(text.slice(0, 65_536), {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_ROW_NUMBER,
    });
    const { fieldCount, headers } = detectHeader(data);
    return fieldCount * 1000 + headers.length;
  });

function validateCellCount(text, delimiter) {
  let offset = 0;
  for (let cellCount = 0; cellCount < MAX_PARSED_CELLS; cellCount++) {
    offset = text.indexOf(delimiter, offset) + 1;
    if (offset === 0) {
      return;
    }
  }
  throw createCellLimitError();
}

function readDelimitedText(bytes) {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (!text.trim()) {
    return [];
  }
  const delimiter = selectDelimiter(text);
  validateCellCount(text, delimiter);
  const { data, errors, meta } = Papa.parse(text, {
    delimiter,
    newline: '\n',
    preview: MAX_PARSED_ROWS,
  });
  if (meta.truncated) {
    throw createRowLimitError();
  }
  if (UNDECODABLE_CHARACTER.test(text)) {
    const index = data.findIndex(cells =>
      UNDECODABLE_CHARACTER.test(cells.join()),
    );
    throw createImportError(
      `Row ${index + 1}: the text is not in the UTF-8 encoding. Save the file as “CSV UTF-8” or as .xlsx.`,
    );
  }
  if (errors.length > 0) {
    throw createImportError(
      `Row ${errors[0].row + 1}: a quotation mark is not closed or not doubled. Correct the row, or save the file as .xlsx.`,
    );
  }
  return [{ name: null, rows: data }];
}

function validateExpandedSize(bytes) {
  let expandedBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      expandedBytes += originalSize;
      return false;
    },
  });
  if (expandedBytes > MAX_EXPANDED_WORKBOOK_BYTES) {
    throw createCellLimitError();
  }
}

/** A whole number in a format such as `00000` or `00-000` is a code, so it is read as the workbook displays it. */
function readCellValue({ t: type, v: value, z: format } = {}) {
  if (Number.isSafeInteger(value) && ZERO_PADDED_FORMAT.test(format)) {
    return XLSX.SSF.format(format, value);
  }
  return type === 'e' ? null : (value ?? null);
}

/** Returns the rows of a worksheet's sparse `data`. Those with content have the same length. */
function readWorksheetRows(data = []) {
  const filledRows = data.filter(Boolean);
  const length = filledRows.reduce(
    (max, cells) => Math.max(max, cells.length),
    0,
  );
  if (length * filledRows.length > MAX_PARSED_CELLS) {
    throw createCellLimitError();
  }
  return Array.from(data, cells =>
    cells
      ? Array.from({ length }, (_, index) => readCellValue(cells[index]))
      : [],
  );
}

function readWorkbook(bytes) {
  try {
    validateExpandedSize(bytes);
    const workbook = XLSX.read(bytes, {
      dense: true,
      cellDates: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      sheetRows: MAX_PARSED_ROWS,
    });
    const names = workbook.SheetNames.filter(
      (name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
    );
    return names.map(name => ({
      name: names.length > 1 ? name : null,
      rows: readWorksheetRows(workbook.Sheets[name]['!data']),
    }));
  } catch (error) {
    throw error instanceof CodedError
      ? error
      : createImportError(
          'The workbook is damaged, has a password or is not in the .xlsx format. Save it as .xlsx or “CSV UTF-8”.',
        );
  }
}

/** Reads a CSV or .xlsx file as `[{name, rows}]`. `name` is null when the file has one sheet. */
export function readSheets(bytes) {
  return WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))
    ? readWorkbook(bytes)
    : readDelimitedText(bytes);
}
