export function createMemoryUserRepository() {
  const users = new Map();
  const sessions = new Map();
  return {
    async insertUser(user) {
      users.set(user.id, user);
      return user;
    },
    findUserByEmail: async email =>
      [...users.values()].find(user => user.email === email),
    async insertSession(session) {
      sessions.set(session.tokenHash, session);
    },
    async findSession(tokenHash) {
      const session = sessions.get(tokenHash);
      return (
        session && {
          expiresAt: session.expiresAt,
          user: users.get(session.userId),
        }
      );
    },
    async extendSession(tokenHash, expiresAt) {
      Object.assign(sessions.get(tokenHash) ?? {}, { expiresAt });
    },
    async deleteSession(tokenHash) {
      sessions.delete(tokenHash);
    },
  };
}
