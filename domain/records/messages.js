import { z } from 'zod';
import { removeCitationMarkers } from '../assistant/citationMarkers.js';
import { createConflictError, createInvalidInputError } from '../errors.js';
import { LIMITS } from '../limits.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
} from '../schemas.js';
import { defineRecordType } from './defineRecordType.js';
import { restoredCitationsSchema } from './restoredCitations.js';

const textSchema = createTextSchema(LIMITS.textLength);

const restoredReplySchema = z.object({
  kind: z.enum(['answer', 'not_covered', 'clarification']),
  replyToId: idSchema.nullable().default(null),
  photoDescription: z
    .object({ observation: textSchema, readings: textSchema })
    .nullable()
    .default(null),
});

/** A reply is grounded as a whole, so one contradicted citation removes them all, with their markers. */
function buildRestoredReply(message, fields, citations = []) {
  const grounded = citations.length > 0 && citations.every(Boolean);
  return {
    ...message,
    ...fields,
    role: 'assistant',
    grounded,
    ...(grounded
      ? { citations }
      : { text: removeCitationMarkers(message.text) }),
  };
}

export const messageType = defineRecordType({
  collection: 'messages',
  label: 'Message',
  createFields: {
    equipmentId: idSchema.nullish(),
    channel: z.enum(['text', 'voice', 'live', 'photo']),
    text: textSchema,
    photoIds: z
      .array(idSchema)
      .max(
        LIMITS.photosPerMessage,
        `Attach at most ${LIMITS.photosPerMessage} photos`,
      )
      .optional(),
    restoredReply: restoredReplySchema.optional(),
    restoredCitations: restoredCitationsSchema,
  },
  patchFields: {
    text: createRequiredTextSchema(LIMITS.textLength, 'Type a question'),
  },
  buildRecord({ restoredReply, restoredCitations, ...input }) {
    if (!input.text && !input.photoIds?.length) {
      throw createInvalidInputError('Type a question or attach a photo.');
    }
    const message = {
      equipmentId: null,
      photoIds: [],
      ...input,
      role: 'tech',
      citations: [],
    };
    return restoredReply
      ? buildRestoredReply(message, restoredReply, restoredCitations)
      : message;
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
  getRestoreWrites: message => [
    message.role === 'tech'
      ? message
      : {
          ...message,
          restoredReply: message,
          restoredCitations: message.citations,
        },
  ],
  getRecoveryPatches: message => (message.role === 'tech' ? [message] : []),
  getJobEvent: (message, previous) => (previous ? null : 'messageAdded'),
});
