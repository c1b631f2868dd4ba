import { parseAmount } from '@sightglass/domain/amounts';
import { MAX_COLUMN_COUNT } from '@sightglass/domain/catalog';
import { normalizeSearchText } from '@sightglass/domain/jobSearch';
import { createCellLimitError } from './importErrors.js';
import { readText } from './readCells.js';

export const MAX_HEADER_ROW_NUMBER = 50;

const MANUFACTURER = '(manufacturers?|mfr|mfg|mfgr|oem)';
const SUPPLIER = '(supplier|vendor|distributor|wholesaler)';
const NUMBER = '(no|nr|num|nbr|number|code|id)';
const QUANTITY = '(qty|quantity|units)';

// Patterns for normalized headers, the most specific first. The price is what the company pays, so net precedes list.
const HEADER_PATTERNS = Object.entries({
  mpn: [
    `mpn|${MANUFACTURER}((part|item)?${NUMBER}|part|pn)|hersteller(artikel|teile)?(nr|nummer)`,
    `part${NUMBER}|pn|teile(nr|nummer)|numerode(parte|pieza|piece)`,
    `(item|product|article|cat|catalog|catalogue|model)${NUMBER}|sku|art(ikel)?(nr|nummer)|reference|referencia`,
    'part|item|code|model|ref|codigo',
  ],
  description: [
    '(part|item|product|short)?desc(r|ription)?|bezeichnung|beschreibung|designation|descripcion',
    '(part|item|product)?name|longdescription|title',
    'product|item|part',
  ],
  manufacturer: [
    `${MANUFACTURER}(name)?|hersteller|fabricante?`,
    'brand(name)?|maker?|marke|marque|marca',
  ],
  price: [
    '(net|your|our|dealer|trade|contractor|wholesale|purchase)(unit)?(price|cost)|net|nettopreis|prixnet',
    '(unit)?cost(price|each|ea|perunit)?',
    '(unit)?price(each|ea|perunit|unit)?|(einzel)?preis|prix(unitaire)?|precio(unitario)?',
    '(list|retail|sales?)price|list|msrp|each|listenpreis',
  ],
  stock: [
    `${QUANTITY}?((in)?stock|onhand|avail(able)?|inventory)(${QUANTITY}|level|count)?|qoh|(lager)?bestand|existencias`,
    'qty|quantity|availability',
  ],
  supplier: [`${SUPPLIER}(name)?|lieferant|fournisseur|proveedor`],
}).map(([field, sources]) => [
  field,
  sources.map(source => new RegExp(`^(${source})$`)),
]);

// A note in brackets is ignored unless it has a digit: "Price (per 100)" is not a unit price.
const normalizeHeader = cell =>
  normalizeSearchText(readText(cell).slice(0, 80))
    .replace(/[([][^\d)\]]*[)\]]/g, '')
    .replace(/#|n°/g, 'no')
    .replace(/[^a-z\d]/g, '')
    .replace(
      /(?<=price|cost|preis|prix|precio)(in)?(usd|eur|gbp|cad|aud|chf|ex(cl)?(vat|tax))$/,
      '',
    );

/** Returns, for each field that `cells` names, the indexes of its best matching cells. A cell serves one field. */
function matchHeaderCells(cells) {
  if (cells.length > MAX_COLUMN_COUNT) {
    throw createCellLimitError();
  }
  const headers = cells.map(normalizeHeader);
  const indexesByField = {};
  for (const [field, patterns] of HEADER_PATTERNS) {
    const pattern = patterns.find(candidate =>
      headers.some(header => candidate.test(header)),
    );
    if (pattern) {
      indexesByField[field] = [...headers.keys()].filter(index =>
        pattern.test(headers[index]),
      );
      indexesByField[field].forEach(index => (headers[index] = ''));
    }
  }
  return indexesByField;
}

/** Returns the first of `items` with the highest score. */
export function findBest(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

export const countFilledCells = cells =>
  cells.filter(cell => cell !== null && /\S/.test(cell)).length;

const isAmount = cell => !parseAmount(readText(cell)).error;

/**
 * Finds the header among the leading `rows`: the row that names the most fields or, without one, the first full row
 * unless it holds a number.
 *
 * @returns {{headers: string[], firstDataIndex: number, indexesByField: object, fieldCount: number}}
 */
export function detectHeader(rows) {
  const candidates = rows
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map((cells, index) => {
      const indexesByField = matchHeaderCells(cells);
      return {
        headers: cells.map(readText),
        firstDataIndex: index + 1,
        indexesByField,
        fieldCount: Object.keys(indexesByField).length,
      };
    });
  const named = findBest(candidates, ({ fieldCount }) => fieldCount);
  if (named.fieldCount >= 2) {
    return named;
  }
  const widest = findBest(candidates, ({ headers }) =>
    countFilledCells(headers),
  );
  return widest.headers.some(isAmount)
    ? {
        headers: widest.headers.map(() => ''),
        firstDataIndex: 0,
        indexesByField: {},
        fieldCount: 0,
      }
    : widest;
}
