import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { PASSAGES, startAnswerPipeline } from '../support/answerPipeline.js';
import {
  buildContentChunk,
  respondWithEvents,
} from '../support/mockModelServer.js';

const FIRST_QUOTE = `This is the closest passage in the manual:\n\n> ${PASSAGES[0].text} [1]`;

const { mock, generateReply, getLastPrompt, close } =
  await startAnswerPipeline();
after(close);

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
