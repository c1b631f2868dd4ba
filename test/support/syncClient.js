import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { nanoid } from 'nanoid';
import sharp from 'sharp';
import {
  buildUploadForm,
  createApiClient as createTestClient,
} from '../../dev/apiClient.js';
import { createWasmConnection } from '../../dev/wasmConnection.js';
import { createSession } from '../../server/auth/sessions.js';
import { buildUser } from '../../server/auth/users.js';
import { openLocalDatabase } from '../../src/database/localDatabase.js';
import {
  countUnsentWrites,
  listUnsentWrites,
} from '../../src/database/outboxQueries.js';
import { createRecordReader } from '../../src/database/recordQueries.js';
import { createApiClient } from '../../src/services/apiClient.js';
import { createUserFiles } from '../../src/services/userFiles.js';
import { createSyncEngine } from '../../src/sync/syncEngine.js';

const sqlite3 = await initializeSqlite();

const createMemoryFileSystem = contentByPath => ({
  exists: async path => contentByPath.has(path),
  writeBase64: async (path, base64) =>
    contentByPath.set(path, Buffer.from(base64, 'base64')),
  remove: async path => contentByPath.delete(path),
  async upload({ url, path, fileName, fields, headers, signal }) {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      signal,
      body: buildUploadForm(fields, contentByPath.get(path), fileName),
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      text: await response.text(),
    };
  },
});

/** Returns an API client of a new technician. */
export async function createTechnician({ services, url }) {
  const user = await services.repositories.accounts.users.insert(
    buildUser({
      name: 'Technician',
      email: `${nanoid().toLowerCase()}@example.com`,
      role: 'technician',
      status: 'active',
    }),
  );
  const { token } = await createSession(services.repositories.accounts, user);
  return { ...createTestClient(url, token), user };
}

/** The app's database and sync engine outside React Native. `restart` keeps only what is stored. */
export async function createSyncClient(serverUrl, { token, user }) {
  const connection = createWasmConnection(new sqlite3.oo1.DB(':memory:'));
  const storedFiles = new Map();
  const client = {
    storedFiles,
    countUnsentWrites: () => countUnsentWrites(client.database),
    listUnsentWrites: () => listUnsentWrites(client.database),
    async restart() {
      client.syncEngine?.stop();
      const database = await openLocalDatabase({
        openDatabase: async () => connection,
      });
      const apiClient = createApiClient({ serverUrl, token });
      const files = createUserFiles(
        createMemoryFileSystem(storedFiles),
        user.id,
        apiClient,
      );
      const syncEngine = createSyncEngine({ database, apiClient, files });
      return Object.assign(client, syncEngine.writes, {
        database,
        apiClient,
        files,
        syncEngine,
        reader: createRecordReader(database),
      });
    },
    close() {
      client.syncEngine.stop();
      return client.database.close();
    },
  };
  return client.restart();
}

const SMALL_JPEG = await sharp({
  create: { width: 16, height: 16, channels: 3, background: 'gray' },
})
  .jpeg()
  .toBuffer();

/** Saves a photo on `client` as the camera screen does. */
export async function createLocalPhoto(client, fields, jpeg = SMALL_JPEG) {
  const localPath = `photos/${nanoid()}.jpg`;
  await client.files.writeBase64(localPath, jpeg.toString('base64'));
  return client.createRecord(
    'photos',
    { kind: 'component', ...fields },
    { localPath },
  );
}
