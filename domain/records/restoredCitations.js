import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { idSchema, removeUnstorableCharacters } from '../schemas.js';

// One for each warning and each step of the longest plan.
const MAX_CITATION_COUNT = 200;

// Only the request's size limits a Citation, so that every one that the server has built can be sent back.
const textSchema = z.string().overwrite(removeUnstorableCharacters);

const citationSchema = z.object({
  manualId: idSchema,
  manualTitle: textSchema,
  page: z.int().min(1).max(LIMITS.manualPages),
  excerpt: textSchema,
  rectangles: z.array(
    z.object({
      x: z.number(),
      y: z.number(),
      width: z.number(),
      height: z.number(),
    }),
  ),
});

/** The Citations of a record that a tablet restores. The server replaces one that its manual contradicts with null. */
export const restoredCitationsSchema = z
  .array(citationSchema.nullable())
  .max(MAX_CITATION_COUNT)
  .optional();
