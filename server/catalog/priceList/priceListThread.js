import fs from 'node:fs/promises';
import { constants, deflateSync } from 'node:zlib';
import { CodedError } from '@sightglass/domain/errors';
import { findTables } from './findTables.js';
import { readText } from './readCells.js';
import { readParts } from './readParts.js';
import { readSheets } from './readSheets.js';

const BATCH_SIZE = 5000;
const MAX_PREVIEW_COLUMNS = 200;
const MAX_PREVIEW_CELL_LENGTH = 120;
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

const formatPreviewCells = cells =>
  cells
    .slice(0, MAX_PREVIEW_COLUMNS)
    .map(cell => readText(cell).slice(0, MAX_PREVIEW_CELL_LENGTH));

function buildPreview({ tables, mainTable, ignoredSheets }, options) {
  const preview = {
    headers: formatPreviewCells(mainTable.headers),
    columns: mainTable.columns,
    sampleRows: mainTable.sampleRows.map(formatPreviewCells),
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
    return { ...preview, summary: { ...content, ignoredSheets } };
  } catch (error) {
    return { ...preview, importError: serializeError(error) };
  }
}

/** Batches are deflated JSON arrays: the plain JSON is several times as large as the file. */
function buildImport({ tables, ignoredSheets }, options) {
  const supplierKeys = new Set();
  const batches = [];
  const pendingParts = [];
  const flushBatch = () =>
    batches.push(
      deflateSync(JSON.stringify(pendingParts.splice(0)), {
        level: constants.Z_BEST_SPEED,
      }),
    );
  const content = readParts(tables, options, part => {
    supplierKeys.add(part.supplierKey);
    if (pendingParts.push(part) === BATCH_SIZE) {
      flushBatch();
    }
  });
  flushBatch();
  return {
    summary: { ...content, ignoredSheets },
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
