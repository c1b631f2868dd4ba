import { createUserFiles } from '../../src/services/userFiles.js';
import { getManualDownloader } from '../../src/sync/manualDownloads.js';
import { createSyncClient } from './syncClient.js';

/** A sync client that can download. `syncManuals` pulls, then awaits the manual downloads. */
export async function createManualClient(serverUrl, account) {
  const client = await createSyncClient(serverUrl, account);
  const { storedFiles } = client;
  const fileSystem = {
    exists: async path => storedFiles.has(path),
    async remove(prefix) {
      [...storedFiles.keys()]
        .filter(path => path.startsWith(prefix))
        .forEach(path => storedFiles.delete(path));
    },
    async move(sourcePath, path) {
      storedFiles.set(path, storedFiles.get(sourcePath)).delete(sourcePath);
    },
    async download({ url, path, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      storedFiles.set(path, Buffer.from(await response.arrayBuffer()));
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
      };
    },
  };
  client.files = createUserFiles(fileSystem, account.user.id, client.apiClient);
  return Object.assign(client, {
    downloader: getManualDownloader(client),
    async syncManuals() {
      await client.syncEngine.syncOnce();
      await client.downloader.refreshLibraryIfDue();
      await client.downloader.runDownloads();
    },
  });
}
