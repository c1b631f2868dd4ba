import fs from 'node:fs/promises';
import { CodedError } from '@sightglass/domain/errors';
import { countFilledCells } from './detectColumns.js';
import { findTables } from './findTables.js';
import { readText } from './readCells.js';
import { readParts } from './readParts.js';
import { readSheets } from './readSheets.js';

const BATCH_SIZE = 5000;
const SAMPLE_ROW_COUNT = 5;
const MAX_PREVIEW_COLUMNS = 200;
const MAX_PREVIEW_CELL_LENGTH = 120;
const MAX_REPORTED_SKIPPED_ROWS = 10;
// The administrator names the supplier after the preview, so a missing name is no error in it.
const PREVIEW_SUPPLIER = 'Unnamed supplier';

// An error loses its own properties when it is thrown across threads.
function serializeError(error) {
  if (!(error instanceof CodedError)) {
    throw error;
  }
  const { statusCode, code, message } = error;
  return { statusCode, code, message };
}

const summarizeParts = ({ partCount, skippedRows }, ignoredSheets) => ({
  partCount,
  skippedCount: skippedRows.length,
  skippedRows: skippedRows.slice(0, MAX_REPORTED_SKIPPED_ROWS),
  ignoredSheets,
});

const formatPreviewCells = cells =>
  cells
    .slice(0, MAX_PREVIEW_COLUMNS)
    .map(cell => readText(cell).slice(0, MAX_PREVIEW_CELL_LENGTH));

function buildPreview({ tables, mainTable, ignoredSheets }, options) {
  const preview = {
    headers: formatPreviewCells(mainTable.headers),
    columns: mainTable.columns,
    sampleRows: mainTable.rows
      .filter(({ cells }) => countFilledCells(cells) > 1)
      .slice(0, SAMPLE_ROW_COUNT)
      .map(({ cells }) => formatPreviewCells(cells)),
  };
  try {
    const content = readParts(
      tables,
      {
        ...options,
        supplier: options.supplier ?? PREVIEW_SUPPLIER,
      },
      () => {},
    );
    return { ...preview, summary: summarizeParts(content, ignoredSheets) };
  } catch (error) {
    return { ...preview, importError: serializeError(error) };
  }
}

/** Batches are JSON strings: each reaches the API's thread as one copy, where objects would be rebuilt one by one. */
function buildImport({ tables, ignoredSheets }, options) {
  const supplierKeys = new Set();
  const batches = [];
  const pendingParts = [];
  const flushBatch = () => batches.push(JSON.stringify(pendingParts.splice(0)));
  const content = readParts(tables, options, part => {
    supplierKeys.add(part.supplierKey);
    if (pendingParts.push(part) === BATCH_SIZE) {
      flushBatch();
    }
  });
  flushBatch();
  return {
    summary: summarizeParts(content, ignoredSheets),
    supplierKeys: [...supplierKeys],
    batches,
  };
}

export default async function parsePriceList({ filePath, isPreview, options }) {
  try {
    const sheets = readSheets(await fs.readFile(filePath));
    const priceList = findTables(sheets, options.columns);
    return {
      result: (isPreview ? buildPreview : buildImport)(priceList, options),
    };
  } catch (error) {
    return { error: serializeError(error) };
  }
}
