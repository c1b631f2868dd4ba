import { z } from 'zod';
import { createConflictError, createInvalidInputError } from '../errors.js';
import { LIMITS } from '../limits.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
} from '../schemas.js';
import { defineRecordType } from './defineRecordType.js';

export const messageType = defineRecordType({
  collection: 'messages',
  label: 'Message',
  createFields: {
    equipmentId: idSchema.nullish(),
    channel: z.enum(['text', 'voice', 'live', 'photo']),
    text: createTextSchema(LIMITS.textLength),
    photoIds: z
      .array(idSchema)
      .max(
        LIMITS.photosPerMessage,
        `Attach at most ${LIMITS.photosPerMessage} photos`,
      )
      .optional(),
  },
  patchFields: {
    text: createRequiredTextSchema(LIMITS.textLength, 'Type a question'),
  },
  buildRecord(input) {
    if (!input.text && !input.photoIds?.length) {
      throw createInvalidInputError('Type a question or attach a photo.');
    }
    return {
      equipmentId: null,
      photoIds: [],
      ...input,
      role: 'tech',
      citations: [],
    };
  },
  applyPatch(message, patch) {
    if (message.role === 'assistant') {
      throw createConflictError(
        'read_only',
        'An assistant reply cannot be edited.',
      );
    }
    return { ...message, ...patch };
  },
  getRestoreWrites: message => (message.role === 'tech' ? [message] : []),
  getJobEvent: (message, previous) => (previous ? null : 'messageAdded'),
});
