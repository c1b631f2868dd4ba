export function createUserRepository(database) {
  const selectUsers = () => database.selectFrom('users').selectAll();
  return {
    insertUser: user =>
      database
        .insertInto('users')
        .values(user)
        .returningAll()
        .executeTakeFirst(),
    findUserByEmail: email =>
      selectUsers().where('email', '=', email).executeTakeFirst(),
    async insertSession(session) {
      await database.insertInto('sessions').values(session).execute();
    },
    async findSession(tokenHash) {
      const row = await database
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .selectAll('users')
        .select('sessions.expiresAt')
        .where('tokenHash', '=', tokenHash)
        .executeTakeFirst();
      if (!row) {
        return undefined;
      }
      const { expiresAt, ...user } = row;
      return { expiresAt, user };
    },
    async extendSession(tokenHash, expiresAt) {
      await database
        .updateTable('sessions')
        .set({ expiresAt })
        .where('tokenHash', '=', tokenHash)
        .execute();
    },
    async deleteSession(tokenHash) {
      await database
        .deleteFrom('sessions')
        .where('tokenHash', '=', tokenHash)
        .execute();
    },
  };
}
