import { sql } from 'kysely';

/** Records each user's newest voice or live connection, for all API processes. */
export const createConnectionRepository = database => ({
  /** Replaces the user's connection. Resolves `{startedAt}`, which a reconnection with the same `sessionId` keeps. */
  claimConnection: ({ userId, connectionId, sessionId, startedAt }) =>
    database
      .insertInto('realtimeConnections')
      .values({ userId, connectionId, sessionId, startedAt })
      .onConflict(conflict =>
        conflict.column('userId').doUpdateSet({
          connectionId,
          sessionId,
          startedAt: sql`case when realtime_connections.session_id = excluded.session_id
            then realtime_connections.started_at else excluded.started_at end`,
        }),
      )
      .returning('startedAt')
      .executeTakeFirstOrThrow(),

  async findConnectionId(userId) {
    const row = await database
      .selectFrom('realtimeConnections')
      .select('connectionId')
      .where('userId', '=', userId)
      .executeTakeFirst();
    return row?.connectionId;
  },
});
