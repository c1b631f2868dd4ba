import fs from 'node:fs/promises';
import path from 'node:path';
import { nanoid } from 'nanoid';
import { getJobSegments, getKeySegments } from './mediaKeys.js';

/** Stores files under `rootDirectory`. `ownerId` is required for private keys and ignored for shared ones. */
export function createMediaStore(rootDirectory) {
  const getPath = (key, ownerId) =>
    path.join(rootDirectory, ...getKeySegments(key, ownerId));

  return {
    getPath,

    read: (key, ownerId) => fs.readFile(getPath(key, ownerId)),

    /** Writes a buffer or stream atomically: the file is flushed to disk before it appears under `key`. */
    async write(key, source, ownerId) {
      const filePath = getPath(key, ownerId);
      const temporaryPath = `${filePath}.${nanoid()}.partial`;
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      try {
        await fs.writeFile(temporaryPath, source, { flush: true });
        await fs.rename(temporaryPath, filePath);
      } catch (error) {
        await fs.rm(temporaryPath, { force: true });
        throw error;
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
