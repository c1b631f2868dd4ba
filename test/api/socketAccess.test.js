import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { waitUntil } from '../../dev/waitUntil.js';
import { createCompleteJob } from '../support/completeJob.js';
import { describeEachStorage } from '../support/describeEachStorage.js';
import {
  openSocket,
  requestSession,
  startSession,
} from '../support/realtimeClient.js';
import { createJob } from '../support/recordFactories.js';
import { listRegisteredRoutes } from '../support/registeredRoutes.js';
import { createTechnician } from '../support/syncClient.js';

const channels = (await listRegisteredRoutes())
  .filter(route => route.isWebSocket)
  .map(route => route.url.replace('/ai/', ''));

/** Asserts that the server sends nothing but an error before it closes with `expectedCode`. */
async function assertRefused(session, expectedCode) {
  const { code } = await waitUntil(() =>
    session.messages.find(message => message.type === 'close'),
  );
  assert.deepEqual(
    [code, session.messages.map(message => message.type)],
    [expectedCode, ['error', 'close']],
  );
}

test('WebSocket routes are enumerated', () => assert.ok(channels.length > 0));

describeEachStorage('WebSocket access', backend => {
  let ownerIds;
  before(async () => {
    ownerIds = await createCompleteJob(backend.technician, 'text');
  });

  for (const channel of channels) {
    test(`${channel} requires a valid token in its first message`, async () => {
      const { jobId } = ownerIds;
      for (const token of [undefined, 'unknown']) {
        await assertRefused(
          await requestSession(backend.anonymous, channel, { jobId, token }),
          4401,
        );
      }
      const session = await openSocket(backend.url, channel);
      session.sendMessage({ type: 'ping' });
      await assertRefused(session, 4401);
    });

    test(`${channel} treats another user's ids as unknown`, async () => {
      const { id: jobId } = await createJob(backend.admin);
      const readFirstMessage = async fields => {
        const { messages, socket } = await requestSession(
          backend.admin,
          channel,
          { jobId, ...fields },
        );
        const { type, error } = await waitUntil(() => messages[0]);
        socket.close();
        return [type, error?.code];
      };
      assert.deepEqual(await readFirstMessage({ jobId: ownerIds.jobId }), [
        'error',
        'not_found',
      ]);
      for (const field of ['equipmentId', 'planId']) {
        assert.deepEqual(
          await readFirstMessage({ [field]: ownerIds[field] }),
          await readFirstMessage({ [field]: 'unknown' }),
          field,
        );
      }
    });

    test(`${channel} closes when its user is suspended`, async () => {
      const client = await createTechnician(backend);
      const { id: jobId } = await createJob(client);
      const session = await startSession(client, channel, {
        jobId,
      });
      await backend.admin.patch(`/users/${client.user.id}`, {
        status: 'suspended',
      });
      assert.equal((await session.waitForMessage('close')).code, 4401);
    });
  }
});
