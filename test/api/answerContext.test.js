import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { estimateTokenCount } from '../../server/ai/promptData.js';
import { PASSAGES, startAnswerPipeline } from '../support/answerPipeline.js';
import { respondWithCompletion } from '../support/mockModelServer.js';
import {
  createEquipment,
  createJob,
  createMessage,
} from '../support/recordFactories.js';

const { mock, backend, generateReply, getLastPrompt, close } =
  await startAnswerPipeline();
const { technician } = backend;
after(close);

it("uses the unit's nameplate and its own conversation as context", async () => {
  const job = await createJob(technician);
  const unit = await createEquipment(technician, job, { serial: 'S-77' });
  const otherUnit = await createEquipment(technician, job);
  await createMessage(technician, job, {
    equipmentId: unit.id,
    text: 'manifold is at 2.9 inches',
  });
  await createMessage(technician, job, {
    equipmentId: otherUnit.id,
    text: 'belt squeals',
  });

  const text =
    'You measured 2.9 in. w.c., so raise the manifold pressure by 0.6 in. w.c. [2].';
  const { query } = await generateReply([text], {
    unit,
    text: 'is that right?',
  });
  assert.equal(mock.requests.length, 1);
  assert.deepEqual(query.previousQueries, ['manifold is at 2.9 inches']);
  assert.match(
    getLastPrompt(),
    /serial: S-77[^]*Technician: manifold is at 2\.9/,
  );
  assert.doesNotMatch(getLastPrompt(), /belt/);
});

it("gives the model the findings of the unit's earlier visits", async () => {
  const earlierJob = await createJob(technician, {
    createdAt: '2026-03-15T12:00:00Z',
  });
  await createEquipment(technician, earlierJob, { serial: 'H-1001' });
  await backend.services.repositories.records.transact(
    technician.user.id,
    transaction =>
      transaction.put('findings', earlierJob.id, {
        id: 'finding',
        createdAt: earlierJob.createdAt,
        summary: 'Limit trips.',
        probableCause: 'Dirty filter',
      }),
  );
  const unit = await createEquipment(technician, await createJob(technician), {
    serial: 'h1001',
  });

  const text = 'As on the visit in March 2026, check for a dirty filter [1].';
  assert.equal((await generateReply([text], { unit })).text, text);
  assert.match(
    getLastPrompt(),
    /March 2026: Limit trips\. Cause: Dirty filter/,
  );
});

it('retrieves with what the model reads from images', async () => {
  const description = {
    observation: 'A thermometer in the duct.',
    readings: '195°F',
  };
  const text =
    'The photo shows 195°F, and the limit switch opens at 180°F [1].';
  const reply = await generateReply(
    [respondWithCompletion(description), text],
    { text: '', frames: [Buffer.from('jpeg')] },
  );
  assert.equal(reply.query.query, '195°F\nA thermometer in the duct.');
  assert.deepEqual([reply.text, reply.photoDescription], [text, description]);
});

it('keeps a long question, conversation and passages within the context', async () => {
  const job = await createJob(technician);
  const unit = await createEquipment(technician, job);
  const text = `no heat ${'and 12 more readings '.repeat(370)} what next?`;
  await Promise.all(
    Array.from({ length: 15 }, () => createMessage(technician, job, { text })),
  );
  const passages = Array(10).fill({
    ...PASSAGES[0],
    text: PASSAGES[0].text.repeat(25),
  });

  await generateReply(['Check the filter [10].'], { unit, text, passages });
  const { messages, max_tokens: maxTokens } = mock.requests[1].body;
  assert.ok(
    estimateTokenCount(messages.map(message => message.content).join()) +
      maxTokens <=
      4096,
  );
  assert.match(
    getLastPrompt(),
    /\[2\] A dirty[^]*<question>\nno heat [^]* what next\?/,
  );
});
