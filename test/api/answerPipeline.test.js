import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { seedManual } from '../../dev/seed/seedManual.js';
import { estimateTokenCount } from '../../server/ai/promptData.js';
import { createAssistantService } from '../../server/assistant/assistantService.js';
import {
  buildContentChunk,
  respondWithCompletion,
  respondWithEvents,
  respondWithStream,
  startMockModelServer,
} from '../support/mockModelServer.js';
import {
  createEquipment,
  createJob,
  createMessage,
} from '../support/recordFactories.js';
import { startTestBackend } from '../support/testBackend.js';

const PASSAGES = [
  'A dirty filter opens the limit switch at 180°F.',
  'Set the manifold pressure to 3.5 in. w.c.\n1. Use a *digital* manometer.',
  'The igniter gap is 1/8 in.',
].map((text, index) => ({
  page: 11 + index,
  text,
  excerpt: text,
  rectangles: [],
  score: 10 - index,
  rerankScore: -index,
}));

const FIRST_QUOTE = `This is the closest passage in the manual:\n\n> ${PASSAGES[0].text} [1]`;

const mock = await startMockModelServer();
const backend = await startTestBackend({ isInMemory: true });
const { technician } = backend;
await seedManual(backend.admin);
after(() => Promise.all([mock.close(), backend.close()]));

/** Runs the pipeline on fixed passages. Each of `outputs` is the model's text, or a handler, for one request. */
async function generateReply(
  outputs,
  {
    unit,
    text = 'no heat',
    isRealtime,
    frames,
    passages = PASSAGES,
    config,
  } = {},
) {
  mock.setResponses(
    ...outputs.map(output =>
      typeof output === 'string' ? respondWithStream(output) : output,
    ),
  );
  const queries = [];
  const assistant = createAssistantService({
    ...backend.services,
    aiProvider: mock.createProvider(config),
    retrieval: {
      retrievePassages: async query => queries.push(query) && passages,
    },
  });
  const { id: equipmentId, jobId } =
    unit ?? (await createEquipment(technician, await createJob(technician)));
  const question = { jobId, equipmentId, channel: 'text', text };
  const events = [];
  for await (const event of assistant.generateReply({
    user: technician.user,
    question,
    frames,
    isRealtime,
  })) {
    events.push(event);
  }
  const { reply } = events.at(-1);
  const deltas = events.filter(event => event.type === 'delta');
  assert.equal(deltas.map(delta => delta.text).join(''), reply.text);
  assert.deepEqual(
    deltas.flatMap(delta => delta.citations),
    reply.citations,
  );
  assert.ok(deltas.every(delta => delta.grounded === reply.grounded));
  return {
    ...reply,
    deltas,
    query: queries[0],
    pages: reply.citations.map(citation => citation.page),
  };
}

const getLastPrompt = () => mock.requests.at(-1).body.messages.at(-1).content;

it('releases whole sentences and numbers only the passages that are cited', async () => {
  const reply = await generateReply([
    'ANSWER\n**Check next**\n1. The igniter gap is 0.125 in. [3]\n2. Look for a dirty filter. It opens the limit at 82°C [1, 3].',
  ]);
  assert.deepEqual(
    reply.deltas.map(delta => delta.text),
    [
      '**Check next**',
      '\n1. The igniter gap is 0.125 in. [1]',
      '\n2. Look for a dirty filter.',
      ' It opens the limit at 82°C [2][1].',
    ],
  );
  assert.deepEqual(reply.pages, [13, 11]);
});

it('accepts a value whose passage a later sentence cites', async () => {
  await generateReply([
    'Check the filter [1]. Expect 3.5" w.c. Use a manometer [2].',
  ]);
  assert.equal(mock.requests.length, 1);
});

it('cites the passage that a sentence without a marker copies', async () => {
  const reply = await generateReply([
    'ANSWER\nDo this:\n1. Set the manifold pressure to 3.5 in. w.c.',
  ]);
  assert.deepEqual(
    [reply.text, reply.pages, mock.requests.length],
    ['Do this:\n1. Set the manifold pressure to 3.5 in. w.c. [1]', [12], 1],
  );
});

it('regenerates without waiting for the end of an answer that cites nothing', async () => {
  const reply = await generateReply([
    respondWithEvents(
      [buildContentChunk(`ANSWER\n${'Call the office. '.repeat(5)}`)],
      { isStalling: true },
    ),
    'Check the filter [1].',
  ]);
  assert.equal(reply.text, 'Check the filter [1].');
  await mock.requests[0].closed;
});

it('regenerates once from the sentence with an altered value', async () => {
  const reply = await generateReply([
    'ANSWER\nCheck the filter [1]. Set the manifold to 5.3 in. w.c. [2]. Done.',
    'ANSWER\nCheck the filter [1]. Set the manifold to 3.5 in. w.c. [2].',
  ]);
  assert.equal(
    reply.text,
    'Check the filter [1]. Set the manifold to 3.5 in. w.c. [2].',
  );
  assert.match(getLastPrompt(), /does not state 5\.3 in\. w\.c/);
});

it('quotes the cited passage as plain text after a second altered value', async () => {
  const reply = await generateReply([
    'Check the filter [1]. Set the manifold to 5.3 in. w.c. [2].',
  ]);
  assert.equal(
    reply.text,
    'Check the filter [1].\n\nThis is the closest passage in the manual:\n\n> Set the manifold pressure to 3.5 in. w.c.\n> 1\\. Use a \\*digital\\* manometer. [2]',
  );
  assert.deepEqual([reply.pages, mock.requests.length], [[11, 12], 2]);
});

for (const [name, output] of Object.entries({
  'cites nothing': 'ANSWER\nCheck the filter.',
  'copies a passage without a marker, but alters its value':
    'Set the manifold pressure to 5.3 in. w.c. and use a digital manometer.',
  'copies a passage without a marker, but reverses it':
    'A dirty filter closes the limit switch at 180°F.',
  'cites a passage that does not exist': 'Check the filter [9].',
  'cites an unrelated passage': 'Replace the reversing valve [3].',
  "cites one page for another page's value": 'The gap is 1/8 in. [1]',
  'invents a value for an unrelated passage':
    'Tighten its bolt to 33 ft-lb [2].',
  'is empty': 'ANSWER',
})) {
  it(`quotes the best passage for an answer that ${name}`, async () => {
    const reply = await generateReply([output]);
    assert.deepEqual(
      [reply.text, reply.pages, mock.requests.length],
      [FIRST_QUOTE, [11], 2],
    );
  });
}

it('drops the unfinished sentence of a truncated reply', async () => {
  const chunk = buildContentChunk(
    'Check the filter [1]. It is safe to bypass',
    'length',
  );
  assert.equal(
    (await generateReply([respondWithEvents([chunk])])).text,
    'Check the filter [1].',
  );
});

it('says that the manual does not cover a question, without citations or invented values', async () => {
  const reply = await generateReply([
    'NOT_COVERED\nAsk the maker [1]. It is usually 40 ft-lb.',
  ]);
  assert.deepEqual(
    [reply.kind, reply.grounded, reply.text],
    [
      'not_covered',
      false,
      "This unit's manual doesn't cover that. Ask the maker.",
    ],
  );
});

const listPromptPassageCounts = () =>
  mock.requests.map(
    ({ body }) => body.messages.at(-1).content.match(/^\[\d\] /gm).length,
  );

for (const [name, outputs, expectedCounts, expectedPages] of [
  ['reads only the likely passages', ['Check the filter [1].'], [2], [11]],
  [
    'reads the other passages when the likely ones hold no answer',
    ['NOT_COVERED\nAsk the maker.', 'The gap is 1/8 in. [3]'],
    [2, 3],
    [13],
  ],
  ['is not covered only when no passage answers', ['NOT_COVERED'], [2, 3], []],
  [
    'reads the other passages when its regeneration finds no answer',
    ['The gap is 1/4 in. [1]', 'NOT_COVERED', 'The gap is 1/8 in. [3]'],
    [2, 2, 3],
    [13],
  ],
  [
    'cannot cite a passage that the model has not read',
    ['The gap is 1/8 in. [3]'],
    [2, 2],
    [11],
  ],
]) {
  it(`a spoken reply ${name}`, async () => {
    const { pages } = await generateReply(outputs, { isRealtime: true });
    assert.deepEqual(
      [listPromptPassageCounts(), pages],
      [expectedCounts, expectedPages],
    );
  });
}

it('withholds passages that the reranker scores below the minimum', async () => {
  const reply = await generateReply(['ANSWER\nCheck the filter [1].'], {
    config: { minRerankScore: 1 },
  });
  assert.deepEqual([reply.kind, reply.pages], ['not_covered', []]);
  assert.doesNotMatch(getLastPrompt(), /<manual>/);
});

it('reads a marker that precedes its sentence, and stops at a second declaration', async () => {
  const reply = await generateReply([
    'ANSWER [3]\nThe gap is 1/8\ninch.\n[1] Check the filter.\n\nNOT_COVERED\nAsk the maker.',
  ]);
  assert.equal(reply.text, 'The gap is 1/8 inch. [1]\nCheck the filter. [2]');
});

it('stops where the model goes on to imitate its prompt', async () => {
  for (const overrun of ['</manual>', '<question>\nIs the filter dirty?']) {
    const reply = await generateReply([`Check the filter [1].\n${overrun}`]);
    assert.equal(reply.text, 'Check the filter [1].');
  }
});

it('treats a clarification without a question as not covered', async () => {
  const reply = await generateReply(['CLARIFICATION\nAsk the maker.']);
  assert.equal(reply.kind, 'not_covered');
});

it('asks one question back, and checks its values too', async () => {
  const reply = await generateReply([
    'CLARIFICATION\nDoes the fan run? Is it loud?',
  ]);
  assert.deepEqual(
    [reply.kind, reply.text],
    ['clarification', 'Does the fan run?'],
  );
  assert.match(
    (await generateReply(['CLARIFICATION\nIs it set to 9 psi?'])).text,
    /^\D+\?$/,
  );
});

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
