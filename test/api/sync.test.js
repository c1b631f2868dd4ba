import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeEachStorage } from '../support/describeEachStorage.js';
import { createJob } from '../support/recordFactories.js';

describeEachStorage('change feed', backend => {
  it('pages through concurrent writes once each, then reports a tombstone', async () => {
    const client = backend.technician;
    const jobs = await Promise.all(
      Array.from({ length: 25 }, () => createJob(client)),
    );
    const firstPage = await client.get('/sync/changes?limit=20');
    const secondPage = await client.get(
      `/sync/changes?cursor=${firstPage.nextCursor}`,
    );
    assert.deepEqual([firstPage.hasMore, secondPage.hasMore], [true, false]);
    assert.deepEqual(
      [...firstPage.items, ...secondPage.items].map(change => change.id).sort(),
      jobs.map(job => job.id).sort(),
    );

    await client.delete(`/jobs/${jobs[0].id}`);
    const { items } = await client.get(
      `/sync/changes?cursor=${secondPage.nextCursor}`,
    );
    assert.deepEqual(
      items.map(({ id, record }) => ({ id, record })),
      [{ id: jobs[0].id, record: null }],
    );
  });

  it("restarts from the owner's first record for a cursor of another epoch", async () => {
    const job = await createJob(backend.otherTechnician);
    const page = await backend.otherTechnician.get(
      '/sync/changes?cursor=previous.1',
    );
    assert.equal(page.isReset, true);
    assert.deepEqual(
      page.items.map(change => change.id),
      [job.id],
    );
  });
});
