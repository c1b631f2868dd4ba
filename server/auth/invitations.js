import {
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  normalizeInvitationCode,
} from '@sightglass/domain/access';
import { CodedError, createConflictError } from '@sightglass/domain/errors';
import { LIMITS } from '@sightglass/domain/limits';
import { customAlphabet, nanoid } from 'nanoid';
import { recordAuditEvent } from '../users/auditEvents.js';
import { DAY_MS, getExpiryTime, isExpired, MINUTE_MS } from './expiry.js';
import { hashSecret } from './sessions.js';
import { buildUser } from './users.js';

// initial: a new user's first passkey. recovery: replaces a user's passkeys. device: adds a passkey.
const LIFETIMES_MS = {
  initial: 7 * DAY_MS,
  recovery: 7 * DAY_MS,
  device: 10 * MINUTE_MS,
};

const generateCode = customAlphabet(
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
);

export const hashInvitationCode = code =>
  hashSecret(normalizeInvitationCode(code));

export const formatInvitation = ({ codeHash, ...invitation }) => ({
  ...invitation,
  isExpired: isExpired(invitation),
});

/**
 * Replaces the user's unaccepted invitation of `kind`. Only the result holds the `code`.
 * `role` is given to the user at acceptance; null keeps the current role.
 */
export async function issueInvitation(
  { invitations },
  { kind, user, role = null, createdBy = null },
) {
  const code = generateCode().match(/.{4}/g).join('-');
  await invitations.delete({ userId: user.id, kind, acceptedAt: null });
  const invitation = await invitations.insert({
    id: nanoid(),
    kind,
    userId: user.id,
    email: user.email,
    name: user.name,
    role,
    codeHash: hashInvitationCode(code),
    createdBy,
    createdAt: new Date().toISOString(),
    expiresAt: getExpiryTime(LIFETIMES_MS[kind]),
    acceptedAt: null,
  });
  return { ...formatInvitation(invitation), code };
}

/** Resolves the unaccepted, unexpired invitation that matches `filter`. The error is the same for every cause. */
export async function requireValidInvitation({ invitations }, filter) {
  const invitation = await invitations.find({ ...filter, acceptedAt: null });
  if (!invitation || isExpired(invitation)) {
    throw new CodedError(
      403,
      'pending',
      'This code does not match this e-mail, has expired or was already used.',
    );
  }
  return invitation;
}

/**
 * Invites `email` and approves its pending access request. `actor` is the admin, or null for the operator's command.
 * Only the operator may invite an existing user, because that code takes over the account.
 */
export async function inviteUser(tables, actor, { email, name, role }) {
  const existingUser = await tables.users.find({ email });
  if (existingUser && existingUser.status !== 'invited') {
    if (actor) {
      throw createConflictError(
        'user_exists',
        `${email} already has an account. For a lost passkey, ask whoever runs your server for a recovery code.`,
      );
    }
    await recordAuditEvent(tables, null, 'recoveryIssued', {
      ...existingUser,
      role: role ?? existingUser.role,
    });
    return issueInvitation(tables, {
      kind: 'recovery',
      user: existingUser,
      role,
    });
  }

  const accessRequest = await tables.accessRequests.update(
    { email, status: 'pending' },
    { status: 'approved', decidedBy: actor?.id ?? null },
  );
  const profile = {
    name:
      name ??
      accessRequest?.name ??
      existingUser?.name ??
      email.split('@')[0].slice(0, LIMITS.nameLength),
    role: role ?? existingUser?.role ?? 'technician',
  };
  const user = await (existingUser
    ? tables.users.update({ email }, profile)
    : tables.users.insert(buildUser({ ...profile, email, status: 'invited' })));
  const invitationAction = existingUser ? 'reissued' : 'invited';
  await recordAuditEvent(
    tables,
    actor,
    accessRequest ? 'approved' : invitationAction,
    user,
  );
  return issueInvitation(tables, {
    kind: 'initial',
    user,
    role: user.role,
    createdBy: actor?.id,
  });
}

/** Expires the unaccepted codes that `userId` issued, and therefore knows. */
export const expireIssuedCodes = ({ invitations }, userId) =>
  invitations.update(
    { createdBy: userId, acceptedAt: null },
    { expiresAt: new Date(0).toISOString() },
  );
