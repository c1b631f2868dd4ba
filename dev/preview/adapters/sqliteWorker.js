import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createWasmConnection } from '../../wasmConnection.js';

let connection;

async function openDatabase(name) {
  const sqlite3 = await initializeSqlite();
  const pool = await sqlite3.installOpfsSAHPoolVfs({
    directory: `databases/${name}`,
  });
  const opened = createWasmConnection(new pool.OpfsSAHPoolDb(`/${name}`));
  connection = {
    ...opened,
    async close() {
      await opened.close();
      pool.pauseVfs();
    },
  };
}

self.onmessage = async ({ data: { id, method, parameters } }) => {
  try {
    self.postMessage({
      id,
      result: await (method === 'open' ? openDatabase : connection[method])(
        ...parameters,
      ),
    });
  } catch (error) {
    self.postMessage({ id, errorMessage: error.message });
  }
};
