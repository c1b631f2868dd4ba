import { hash, randomBytes } from 'node:crypto';

const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_LIFETIME_MS = 30 * DAY_MS;

export const hashSecret = secret => hash('sha256', secret);

const getExpiryTime = () =>
  new Date(Date.now() + SESSION_LIFETIME_MS).toISOString();

export function createSessionService({ repositories: { users } }) {
  return {
    async issueToken(userId) {
      const token = randomBytes(32).toString('base64url');
      await users.insertSession({
        tokenHash: hashSecret(token),
        userId,
        expiresAt: getExpiryTime(),
      });
      return token;
    },

    /** Returns the active user of `token`, or null. Extends the session's expiry at most once a day. */
    async authenticateToken(token) {
      const tokenHash = hashSecret(token);
      const session = await users.findSession(tokenHash);
      const remainingMs = session
        ? Date.parse(session.expiresAt) - Date.now()
        : 0;
      if (remainingMs <= 0 || session.user.status !== 'active') {
        return null;
      }
      if (remainingMs < SESSION_LIFETIME_MS - DAY_MS) {
        await users.extendSession(tokenHash, getExpiryTime());
      }
      return session.user;
    },

    revokeToken: token => users.deleteSession(hashSecret(token)),
  };
}
