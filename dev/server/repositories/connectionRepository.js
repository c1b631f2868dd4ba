export function createMemoryConnectionRepository() {
  const connectionByUserId = new Map();
  return {
    async claimConnection(connection) {
      const previous = connectionByUserId.get(connection.userId);
      const { startedAt } =
        previous?.sessionId === connection.sessionId ? previous : connection;
      connectionByUserId.set(connection.userId, { ...connection, startedAt });
      return { startedAt };
    },

    findConnectionId: async userId =>
      connectionByUserId.get(userId)?.connectionId,
  };
}
