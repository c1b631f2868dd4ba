import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import {
  DATABASE_URL,
  replaceDatabaseName,
} from '../../dev/server/databaseAdministration.js';
import { waitUntil } from '../../dev/waitUntil.js';
import {
  createPool,
  createQueryBuilder,
} from '../../server/database/connection.js';
import { createLogger } from '../../server/logger.js';
import { createSharedMediaKey } from '../../server/media/mediaKeys.js';
import { describeEachStorage } from '../support/describeEachStorage.js';
import { buildPhotoForm, createPhoto } from '../support/photoFactories.js';
import { createJob } from '../support/recordFactories.js';
import { assertOutcome } from '../support/responseOutcomes.js';

const createNoSpaceError = () =>
  Object.assign(new Error('no space left on device'), {
    code: 'ENOSPC',
    syscall: 'write',
  });

/** Per stage of an upload: mocks the file system as full from that stage on. */
const VOLUME_FAULTS = {
  receiving(mock) {
    for (const name of ['write', 'writev']) {
      mock.method(fs, name, (...parameters) =>
        parameters.at(-1)(createNoSpaceError()),
      );
    }
  },
  storing(mock) {
    const { writeFile } = fs.promises;
    mock.method(fs.promises, 'writeFile', async (filePath, content) => {
      await writeFile(filePath, content.subarray(0, 100));
      throw createNoSpaceError();
    });
  },
};

describeEachStorage('media volume faults', backend => {
  const getTemporaryPath = (name = '') =>
    path.join(backend.environment.MEDIA_DIRECTORY, 'tmp', name);
  const listTemporaryFiles = () => fs.readdirSync(getTemporaryPath());

  for (const [stage, fillVolume] of Object.entries(VOLUME_FAULTS)) {
    test(`a volume that fills while ${stage} a photo gives 507 and keeps no partial file`, async context => {
      const client = backend.technician;
      const job = await createJob(client);
      const storedPhoto = await createPhoto(client, job);
      const form = await buildPhotoForm(job);
      const mediaPath = `/media/${storedPhoto.remoteKey.replace(storedPhoto.id, form.get('id'))}`;

      fillVolume(context.mock);
      await assertOutcome(
        client.request('POST', '/photos', form),
        '507 storage_full',
      );
      await assertOutcome(
        client.request('GET', `/photos/${form.get('id')}`),
        '404 not_found',
      );
      await assertOutcome(client.request('GET', mediaPath), '404 not_found');
      await assertOutcome(
        client.request('GET', `/media/${storedPhoto.remoteKey}`),
        '200',
      );
      await waitUntil(() => listTemporaryFiles().length === 0);

      context.mock.restoreAll();
      await assertOutcome(client.request('POST', '/photos', form), '201');
      await assertOutcome(client.request('GET', mediaPath), '200');
    });
  }

  test('a stalled upload is disconnected and its temporary file is removed', async () => {
    const incomingRequest = once(backend.app.server, 'request');
    const request = http.request(`${backend.url}/photos`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${backend.technician.token}`,
        'content-type': 'multipart/form-data; boundary=b',
      },
    });
    request.write(
      '--b\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nfirst bytes',
    );
    const [{ socket }] = await incomingRequest;
    await waitUntil(() => listTemporaryFiles().length === 1);

    assert.equal(socket.timeout, 60_000);
    socket.setTimeout(1);
    assert.equal((await once(request, 'error'))[0].code, 'ECONNRESET');
    await waitUntil(() => listTemporaryFiles().length === 0);
  });

  test('a source stream that fails rejects the write', () =>
    assert.rejects(
      backend.services.mediaStore.write(
        createSharedMediaKey('manuals', 'pdf'),
        fs.createReadStream(getTemporaryPath('missing')),
      ),
      { code: 'ENOENT' },
    ));

  test('cleanup removes only temporary files older than an hour', async () => {
    for (const [name, ageMinutes] of [
      ['stale.partial', 61],
      ['active.partial', 50],
    ]) {
      const modificationTime = new Date(Date.now() - ageMinutes * 60_000);
      fs.writeFileSync(getTemporaryPath(name), 'content');
      fs.utimesSync(getTemporaryPath(name), modificationTime, modificationTime);
    }
    await backend.services.mediaStore.removeStaleTemporaryFiles();
    assert.deepEqual(listTemporaryFiles(), ['active.partial']);
  });
});

test('a query timeout is reported as an outage, and its connection is not reused', async context => {
  const database = createQueryBuilder(
    createPool(
      replaceDatabaseName(DATABASE_URL, 'postgres'),
      createLogger('silent'),
      { max: 1, query_timeout: 2000 },
    ),
  );
  context.after(() => database.destroy());
  const readProcessId = async () =>
    (await sql`select pg_backend_pid() as id`.execute(database)).rows[0].id;
  const firstProcessId = await readProcessId();
  await assert.rejects(
    database
      .transaction()
      .execute(transaction => sql`select pg_sleep(20)`.execute(transaction)),
    { code: 'database_unavailable' },
  );
  assert.notEqual(await readProcessId(), firstProcessId);
});
