import isEqual from 'fast-deep-equal';
import { contentSchema } from './schemas.js';
import { computeTotals } from './totals.js';

const CONTENT_FIELDS = Object.keys(contentSchema.shape);

/** Returns the content fields that `source` has and whose values differ from those of `base`. */
export const diffContent = (base, source) =>
  Object.fromEntries(
    CONTENT_FIELDS.filter(
      field =>
        source[field] !== undefined && !isEqual(source[field], base[field]),
    ).map(field => [field, source[field]]),
  );

export const pickContent = source => diffContent({}, source);

/** Returns whether each content field that `source` has equals that of `estimate`. */
export const hasSameContent = (estimate, source) =>
  Object.keys(diffContent(estimate, source)).length === 0;

/** Returns `estimate` with the content fields of `source` and recomputed totals. */
export function mergeContent(estimate, source) {
  const merged = { ...estimate, ...pickContent(source) };
  return { ...merged, ...computeTotals(merged) };
}
