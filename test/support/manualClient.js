import { getManualDownloader } from '../../src/sync/manualDownloads.js';
import { createSyncClient } from './syncClient.js';

/** A sync client with a manual downloader. `syncManuals` pulls, then awaits the manual downloads. */
export async function createManualClient(serverUrl, account) {
  const client = await createSyncClient(serverUrl, account);
  return Object.assign(client, {
    downloader: getManualDownloader(client),
    async syncManuals() {
      await client.syncEngine.syncOnce();
      await client.downloader.refreshLibraryIfDue();
      await client.downloader.runDownloads();
    },
  });
}
