import { open } from 'react-native-nitro-sqlite';

export const sqlite = {
  async openDatabase(name) {
    const connection = open({ name });
    return {
      query: async (statement, parameters = []) =>
        (await connection.executeAsync(statement, parameters)).rows._array,
      /** Runs one or more `[statement, parameters]` pairs in one transaction. */
      async runBatch(statements) {
        await connection.executeBatchAsync(
          // The library reads an empty array as zero sets of parameters, and skips the statement.
          statements.map(([query, params]) =>
            params?.length ? { query, params } : { query },
          ),
        );
      },
      async close() {
        // `close` throws while an operation is queued, so wait for the end of the queue.
        await connection.executeAsync('select 1');
        connection.close();
      },
    };
  },
};
