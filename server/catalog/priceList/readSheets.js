import * as XLSX from '@e965/xlsx';
import { CodedError } from '@sightglass/domain/errors';
import { LIMITS } from '@sightglass/domain/limits';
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
// A quoted cell can span lines.
const MAX_LINE_COUNT = 4 * MAX_PARSED_ROWS;
const OVERLONG_LINE = /^.{1000000}/m;
const MAX_PARSED_CELLS = 25_000_000;
const MAX_EXPANDED_WORKBOOK_BYTES = 500 * 1024 * 1024;
// An empty cell is self-closing, so only a row with a value ends like this.
const FILLED_ROW_END = Buffer.from('</c></row>');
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

/** Returns whether the string or Buffer `content` holds `token` more than `maxCount` times. */
function exceedsCount(content, token, maxCount) {
  let offset = 0;
  for (let count = 0; count <= maxCount; count++) {
    offset = content.indexOf(token, offset) + 1;
    if (offset === 0) {
      return false;
    }
  }
  return true;
}

function decodeText(bytes) {
  const text = new TextDecoder().decode(bytes);
  if (['\n', '\r'].some(token => exceedsCount(text, token, MAX_LINE_COUNT))) {
    throw createRowLimitError();
  }
  if (OVERLONG_LINE.test(text)) {
    throw createCellLimitError();
  }
  return text.replace(/\r\n?/g, '\n');
}

function readDelimitedText(bytes) {
  const text = decodeText(bytes);
  if (!text.trim()) {
    return [];
  }
  const delimiter = selectDelimiter(text);
  if (exceedsCount(text, delimiter, MAX_PARSED_CELLS)) {
    throw createCellLimitError();
  }
  const isUndecodable = UNDECODABLE_CHARACTER.test(text);

  // Parsed rows take about ten times the memory of their text, so each pass parses the text again.
  function forEachRow(onRow, maxRowCount) {
    let rowNumber = 0;
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      // Fast mode splits the whole text into lines first.
      fastMode: false,
      step({ data: cells, errors }, parser) {
        if (++rowNumber > MAX_PARSED_ROWS) {
          throw createRowLimitError();
        }
        if (isUndecodable && UNDECODABLE_CHARACTER.test(cells.join())) {
          throw createImportError(
            `Row ${rowNumber}: the text is not in the UTF-8 encoding. Save the file as “CSV UTF-8” or as .xlsx.`,
          );
        }
        if (errors.length > 0) {
          throw createImportError(
            `Row ${rowNumber}: a quotation mark is not closed or not doubled. Correct the row, or save the file as .xlsx.`,
          );
        }
        onRow(cells, rowNumber);
        if (rowNumber === maxRowCount) {
          parser.abort();
        }
      },
    });
  }
  return [{ name: null, forEachRow }];
}

/** Checks the limits before SheetJS, which builds an object for each cell. */
function validateWorkbookSize(bytes) {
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
  const worksheets = unzipSync(bytes, {
    filter: ({ name }) => name.includes('worksheets/'),
  });
  const hasTooManyRows = ({ buffer }) =>
    exceedsCount(
      Buffer.from(buffer),
      FILLED_ROW_END,
      LIMITS.catalogRows + MAX_HEADER_ROW_NUMBER,
    );
  if (Object.values(worksheets).some(hasTooManyRows)) {
    throw createRowLimitError();
  }
}

/** A whole number in a format such as `00000` or `00-000` is a code, so it is read as the workbook displays it. */
function readCellValue({ t: type, v: value, z: format } = {}) {
  if (Number.isSafeInteger(value) && ZERO_PADDED_FORMAT.test(format)) {
    return XLSX.SSF.format(format, value);
  }
  return type === 'e' ? null : (value ?? null);
}

/** Returns the `forEachRow` of a worksheet's sparse `data`. Rows with content have the same length. */
function createWorksheetReader(data = []) {
  const filledRows = data.filter(Boolean);
  const length = filledRows.reduce(
    (max, cells) => Math.max(max, cells.length),
    0,
  );
  if (length * filledRows.length > MAX_PARSED_CELLS) {
    throw createCellLimitError();
  }
  return (onRow, maxRowCount = data.length) => {
    for (
      let rowIndex = 0;
      rowIndex < Math.min(maxRowCount, data.length);
      rowIndex++
    ) {
      const cells = data[rowIndex];
      onRow(
        cells
          ? Array.from({ length }, (_, index) => readCellValue(cells[index]))
          : [],
        rowIndex + 1,
      );
    }
  };
}

function readWorkbook(bytes) {
  try {
    validateWorkbookSize(bytes);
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
      forEachRow: createWorksheetReader(workbook.Sheets[name]['!data']),
    }));
  } catch (error) {
    throw error instanceof CodedError
      ? error
      : createImportError(
          'The workbook is damaged, has a password or is not in the .xlsx format. Save it as .xlsx or “CSV UTF-8”.',
        );
  }
}

/**
 * Reads a CSV or .xlsx file as `[{name, forEachRow}]`. `name` is null when the file has one sheet.
 * `forEachRow(onRow, maxRowCount?)` calls `onRow(cells, rowNumber)`, and may run several times.
 */
export function readSheets(bytes) {
  return WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))
    ? readWorkbook(bytes)
    : readDelimitedText(bytes);
}
