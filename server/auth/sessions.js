import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, getExpiryTime, isExpired } from './expiry.js';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

export const hashSecret = secret => hash('sha256', secret);

/** Stores a session for `user` and resolves `{token, user}`. */
export async function createSession({ sessions }, user) {
  const token = randomBytes(32).toString('base64url');
  await sessions.deleteExpired();
  await sessions.insert({
    tokenHash: hashSecret(token),
    userId: user.id,
    expiresAt: getExpiryTime(SESSION_LIFETIME_MS),
  });
  return { token, user };
}

export const createSessionService = ({ repositories: { accounts } }) => ({
  /** Returns the active user of `token`, or null. Extends the session's expiry at most once a day. */
  async authenticateToken(token) {
    const tokenHash = hashSecret(token);
    const session = await accounts.findSessionWithUser(tokenHash);
    if (!session || isExpired(session) || session.user.status !== 'active') {
      return null;
    }
    if (session.expiresAt < getExpiryTime(SESSION_LIFETIME_MS - DAY_MS)) {
      await accounts.sessions.update(
        { tokenHash },
        { expiresAt: getExpiryTime(SESSION_LIFETIME_MS) },
      );
    }
    return session.user;
  },

  revokeToken: token =>
    accounts.sessions.delete({ tokenHash: hashSecret(token) }),
});
