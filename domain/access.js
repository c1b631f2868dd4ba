import { z } from 'zod';
import { normalizeSearchText } from './jobSearch.js';
import { LIMITS } from './limits.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from './schemas.js';

export const ACCESS_PENDING_MESSAGE = 'Your access is pending';

export const ROLE_LABELS = { technician: 'Technician', admin: 'Admin' };

export const TRADE_LABELS = {
  HVAC: 'HVAC',
  refrigeration: 'Refrigeration',
  electrical: 'Electrical',
  plumbing: 'Plumbing',
  other: 'Other',
};

// Crockford's base 32: 12 characters hold 60 bits.
export const INVITATION_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITATION_CODE_LENGTH = 12;

/** Removes letter case and separators, and reads the letters O, I and L as the digits that they resemble. */
export const normalizeInvitationCode = code =>
  normalizeSearchText(code)
    .replace(/[^a-z0-9]/g, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1')
    .toUpperCase();

export const invitationCodeSchema = createRequiredTextSchema(
  LIMITS.nameLength,
  'Enter your invitation code',
);

export const emailSchema = createRequiredTextSchema(254, 'Enter a work e-mail')
  .toLowerCase()
  .pipe(z.email('Enter an address such as name@company.com'));

export const roleSchema = z.enum(
  Object.keys(ROLE_LABELS),
  'Choose technician or admin',
);

export const accessRequestSchema = z.object({
  name: createRequiredTextSchema(LIMITS.nameLength, 'Enter your name'),
  email: emailSchema,
  company: createRequiredTextSchema(LIMITS.nameLength, 'Enter your company'),
  trade: z.enum(Object.keys(TRADE_LABELS), 'Choose your trade'),
  note: createOptionalTextSchema(LIMITS.textLength),
});

export const invitationSchema = z.object({
  email: emailSchema,
  name: createOptionalTextSchema(LIMITS.nameLength),
  role: roleSchema.optional(),
});
