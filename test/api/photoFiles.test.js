import assert from 'node:assert/strict';
import { it } from 'node:test';
import { freeUploadedPhotos } from '../../src/sync/photoFiles.js';
import { describeEachStorage } from '../support/describeEachStorage.js';
import { createJob } from '../support/recordFactories.js';
import { createLocalPhoto, createSyncClient } from '../support/syncClient.js';

describeEachStorage('freeing photo storage', backend => {
  it('removes only the files that the server has', async context => {
    const client = await createSyncClient(backend.url, backend.technician);
    context.after(client.close);
    const job = await createJob(backend.technician);
    const deletedJob = await createJob(backend.technician);
    await client.syncEngine.syncOnce();
    const uploaded = await createLocalPhoto(client, { jobId: job.id });
    const restorable = await createLocalPhoto(client, { jobId: deletedJob.id });
    await client.syncEngine.syncOnce();
    await backend.technician.delete(`/jobs/${deletedJob.id}`);
    await client.patchRecord('jobs', deletedJob.id, { notes: 'Unsent work' });
    await client.syncEngine.syncOnce();
    const unsent = await createLocalPhoto(client, { jobId: job.id });

    await freeUploadedPhotos(client);
    assert.deepEqual(
      await Promise.all(
        [uploaded, restorable, unsent].map(({ localPath }) =>
          client.files.exists(localPath),
        ),
      ),
      [false, true, true],
    );
  });
});
