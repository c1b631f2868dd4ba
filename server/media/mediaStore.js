import fs from 'node:fs/promises';
import path from 'node:path';
import { nanoid } from 'nanoid';
import { getJobSegments, getKeySegments } from './mediaKeys.js';

const MAX_TEMPORARY_FILE_AGE_MS = 60 * 60_000;

/** Makes a rename in `directory` survive a power failure. Windows cannot flush a directory. */
async function flushDirectory(directory) {
  if (process.platform !== 'win32') {
    const handle = await fs.open(directory);
    await handle.sync().finally(() => handle.close());
  }
}

/** Stores files under `rootDirectory`. `ownerId` is required for private keys and ignored for shared ones. */
export function createMediaStore(rootDirectory) {
  const getPath = (key, ownerId) =>
    path.join(rootDirectory, ...getKeySegments(key, ownerId));
  const temporaryDirectory = path.join(rootDirectory, 'tmp');

  /** Returns the directory of incoming uploads and unfinished writes. No media key resolves into it. */
  async function ensureTemporaryDirectory() {
    await fs.mkdir(temporaryDirectory, { recursive: true });
    return temporaryDirectory;
  }

  return {
    getPath,

    read: (key, ownerId) => fs.readFile(getPath(key, ownerId)),

    /** Writes a buffer or stream atomically: the file is flushed to disk before it appears under `key`. */
    async write(key, source, ownerId) {
      // Without a listener, a stream that fails before writeFile reads it would end the process.
      source.on?.('error', () => {});
      const filePath = getPath(key, ownerId);
      const temporaryPath = path.join(
        await ensureTemporaryDirectory(),
        `${nanoid()}.partial`,
      );
      try {
        await fs.writeFile(temporaryPath, source, { flush: true });
        await fs.mkdir(path.dirname(filePath), { recursive: true });
        await fs.rename(temporaryPath, filePath);
      } catch (error) {
        await fs.rm(temporaryPath, { force: true });
        throw error;
      }
      await flushDirectory(path.dirname(filePath));
    },

    ensureTemporaryDirectory,

    checkWriteAccess: async () =>
      fs.access(await ensureTemporaryDirectory(), fs.constants.W_OK),

    /** Removes what killed processes left behind. Newer files may belong to a request on another process. */
    async removeStaleTemporaryFiles() {
      for (const fileName of await fs.readdir(
        await ensureTemporaryDirectory(),
      )) {
        const filePath = path.join(temporaryDirectory, fileName);
        const stats = await fs.stat(filePath).catch(() => null);
        if (stats?.mtimeMs < Date.now() - MAX_TEMPORARY_FILE_AGE_MS) {
          await fs.rm(filePath, { force: true });
        }
      }
    },

    remove: (key, ownerId) => fs.rm(getPath(key, ownerId), { force: true }),

    removeJobMedia: (jobId, ownerId) =>
      fs.rm(path.join(rootDirectory, ...getJobSegments(jobId, ownerId)), {
        recursive: true,
        force: true,
      }),
  };
}
