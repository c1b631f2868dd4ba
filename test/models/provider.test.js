import assert from 'node:assert/strict';
import { it } from 'node:test';
import sharp from 'sharp';
import { composeReply } from '../../server/assistant/composeReply.js';
import { createValueCheck } from '../../server/assistant/valueCheck/valueCheck.js';
import { createRealModelProvider } from '../support/realModels.js';

const QUESTION = 'what should the manifold pressure be';
const TEXTS = [
  'Replace the air filters every month.',
  'Set the gas manifold pressure to 3.5 in. w.c.',
];
const LONG_TEXT = '1.2 - '.repeat(2000);

const provider = createRealModelProvider();

const skipWithoutRole = role => ({
  skip: !provider.models[role] && `the ${role} role is not configured`,
});
const getIndexOfMaximum = scores => scores.indexOf(Math.max(...scores));

it('answers with the value of the right passage and cites it', async () => {
  const passages = TEXTS.map((text, index) => ({
    page: index + 1,
    text,
    excerpt: text,
  }));
  const deltas = [];
  for await (const delta of composeReply({
    streamAnswer: attempt =>
      provider.streamAnswer({
        question: QUESTION,
        channel: 'text',
        ...attempt,
      }),
    passages,
    valueCheck: createValueCheck(),
    hasManual: true,
  })) {
    deltas.push(delta);
  }
  assert.match(deltas.map(delta => delta.text).join(''), /3\.5/);
  assert.equal(deltas.flatMap(delta => delta.citations)[0].page, 2);
});

it('reads a fault code from a picture of a display', async () => {
  const image = await sharp({
    text: {
      text: 'ERROR E47',
      fontfile: 'src/assets/fonts/Inter-Bold.ttf',
      font: 'Inter Bold',
      dpi: 400,
    },
  })
    .extend(40)
    .jpeg()
    .toBuffer();
  const { observation, readings } = await provider.describePhotos({
    images: [image],
    question: '',
  });
  assert.match(`${observation} ${readings}`, /E47/i);
});

it(
  'embeds a question nearest to its answer, also beside an over-long passage',
  skipWithoutRole('embedding'),
  async () => {
    const [query] = await provider.embedTexts({
      texts: [QUESTION],
      kind: 'query',
    });
    const passages = await provider.embedTexts({
      texts: [...TEXTS, LONG_TEXT],
      kind: 'passage',
    });
    const similarities = passages.map(vector =>
      vector.reduce((sum, value, index) => sum + value * query[index], 0),
    );
    assert.equal(getIndexOfMaximum(similarities), 1);
  },
);

it(
  'reranks the answer first, also beside an over-long passage',
  skipWithoutRole('rerank'),
  async () => {
    const scores = await provider.rerankPassages({
      query: QUESTION,
      passages: [...TEXTS, LONG_TEXT],
    });
    assert.equal(getIndexOfMaximum(scores), 1);
  },
);

for (const role of Object.keys(provider.models)) {
  it(
    `answers the status probe of the ${role} role`,
    skipWithoutRole(role),
    () => assert.doesNotReject(provider.probeModel({ role })),
  );
}
