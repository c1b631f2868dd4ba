import { z } from 'zod';
import { LIMITS } from '../limits.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
} from '../schemas.js';
import { defineRecordType } from './defineRecordType.js';

export const MAX_PART_NAME_LENGTH = 500;
export const MAX_PART_PRICE = 1_000_000;

export const partTextFields = {
  name: createRequiredTextSchema(MAX_PART_NAME_LENGTH, 'Enter the part name'),
  mpn: createOptionalTextSchema(LIMITS.nameLength),
  manufacturer: createOptionalTextSchema(LIMITS.nameLength),
};

const editableFields = {
  ...partTextFields,
  price: z.number().min(0).max(MAX_PART_PRICE).nullish(),
  preferredSupplier: createOptionalTextSchema(LIMITS.nameLength),
};

const UNCHECKED_SOURCING = { status: 'unchecked' };

/** Whether `patch` makes the server repeat the sourcing check. Sending the unchanged `mpn` requests a new check. */
export const isSourcingPatch = patch =>
  ['mpn', 'manufacturer', 'preferredSupplier'].some(
    field => patch[field] !== undefined,
  );

/** Returns the unit cost before markup: the technician's `price`, else the catalog's, else null. */
export const getPartCost = part => part.price ?? part.sourcing.price ?? null;

/** The server owns `sourcing` and `citation`, the manual passage that lists `mpn`. */
export const partType = defineRecordType({
  collection: 'parts',
  label: 'Part',
  createFields: {
    ...editableFields,
    photoId: idSchema.nullish(),
    equipmentId: idSchema.nullish(),
    confidence: z.number().min(0).max(1).optional(),
    mpnSource: z.enum(['photo', 'manual', 'catalog', 'technician']).nullish(),
  },
  patchFields: editableFields,
  buildRecord: input => ({
    mpn: null,
    manufacturer: null,
    price: null,
    preferredSupplier: null,
    photoId: null,
    equipmentId: null,
    confidence: 1,
    ...input,
    mpnSource: input.mpn ? (input.mpnSource ?? 'technician') : null,
    citation: null,
    sourcing: UNCHECKED_SOURCING,
  }),
  applyPatch(part, patch) {
    const patched = { ...part, ...patch };
    return {
      ...patched,
      ...(isSourcingPatch(patch) && { sourcing: UNCHECKED_SOURCING }),
      ...(patched.mpn !== part.mpn && {
        mpnSource: patched.mpn ? 'technician' : null,
        citation: null,
      }),
    };
  },
});
