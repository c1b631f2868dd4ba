import { z } from 'zod';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export const removeUnstorableCharacters = text =>
  text.replace(UNSTORABLE_CHARACTERS, '');

export const idSchema = z
  .string()
  .regex(
    /^[\w-]{1,64}$/,
    'Use 1 to 64 letters, digits, hyphens or underscores',
  );

/** An ISO 8601 instant, normalized to UTC so that timestamps sort as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(value => new Date(value).toISOString())
  .refine(value => /^(19|2\d)/.test(value), 'Use a year from 1900 to 2999');

export const createTextSchema = maxLength =>
  z
    .string()
    .overwrite(removeUnstorableCharacters)
    .trim()
    .max(
      maxLength,
      `Use at most ${maxLength.toLocaleString('en-US')} characters`,
    );

export const createRequiredTextSchema = (maxLength, emptyMessage) =>
  createTextSchema(maxLength).min(1, emptyMessage);

/** Optional text. Blank text parses to null, which clears the field in a patch. */
export const createOptionalTextSchema = maxLength =>
  createTextSchema(maxLength)
    .transform(value => value || null)
    .nullish();
