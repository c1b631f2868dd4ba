import assert from 'node:assert/strict';
import { once } from 'node:events';
import { before, test } from 'node:test';
import { fetchPassages, waitForManual } from '../../dev/manualUploads.js';
import { createFakeAiProvider } from '../../dev/server/fakeAi/fakeAiProvider.js';
import { waitUntil } from '../../dev/waitUntil.js';
import { describeEachStorage } from '../support/describeEachStorage.js';
import {
  createPdf,
  FILLER_LINES,
  ingestPdf,
  uploadPdf,
} from '../support/pdfFactories.js';

const TOPICS = [/rodent|mice/i, /hail|storm/i, /belt/i];
const PAGES = [
  'Rodents nest behind the guard.',
  'Hail flattens the guard.',
  'Tension the belt.',
].map(line => [line, ...FILLER_LINES]);

const embedTopics = async ({ texts }) =>
  texts.map(text => [0.1, ...TOPICS.map(topic => Number(topic.test(text)))]);

async function stallUntilAborted({ signal }) {
  await once(signal, 'abort');
  throw signal.reason;
}

function createProvider() {
  const provider = createFakeAiProvider();
  return {
    ...provider,
    models: { ...provider.models, embedding: 'first' },
    embedTexts: embedTopics,
  };
}

describeEachStorage(
  'manual search with models',
  backend => {
    let manual;
    let provider;
    before(async () => {
      provider = backend.services.aiProvider;
      manual = await ingestPdf(backend.admin, await createPdf(PAGES));
    });

    const findBestPassage = async query =>
      (await fetchPassages(backend.technician, manual.id, query, 1))[0];

    test('embeddings find a page that shares no word with the question', async () => {
      assert.match((await findBestPassage('mice')).excerpt, /^Rodents/);
    });

    test('a new embedding model reindexes in the background, and search keeps working', async () => {
      provider.models.embedding = 'second';
      provider.embedTexts = async options =>
        (await embedTopics(options)).map(vector => [0, 0, ...vector]);
      assert.equal((await findBestPassage('belt')).page, 3);
      await waitForManual(backend.admin, manual.id, {
        isExpected: ({ embeddingModel }) => embeddingModel === 'second',
      });
      assert.equal((await findBestPassage('storm')).page, 2);
    });

    test('a stalled embedding server delays no upload, and indexing resumes after its outage', async () => {
      const { embedTexts } = provider;
      let failRequest;
      provider.embedTexts = () =>
        new Promise((resolve, reject) => {
          failRequest = reject;
        });
      const manualIds = [];
      for (let count = 0; count < 3; count++) {
        const { id } = await uploadPdf(backend.admin, await createPdf(PAGES));
        assert.equal(
          (await waitForManual(backend.admin, id)).indexComplete,
          false,
        );
        await waitUntil(() => failRequest);
        manualIds.push(id);
      }
      provider.embedTexts = embedTexts;
      failRequest(new Error('connection reset'));
      for (const id of manualIds) {
        await waitForManual(backend.admin, id, {
          isExpected: ({ indexComplete }) => indexComplete,
        });
      }
    });

    test('the reranker decides between pages that match equally', async () => {
      Object.assign(provider.models, { embedding: null, rerank: 'reranker' });
      for (const expectedPage of [1, 2]) {
        provider.rerankPassages = async ({ passages }) =>
          passages.map(text => (TOPICS[expectedPage - 1].test(text) ? 4 : -7));
        const { page, rerankScore } = await findBestPassage('guard');
        assert.deepEqual([page, rerankScore], [expectedPage, 4]);
      }
    });

    test('search falls back to lexical ranking when both models stall', async () => {
      provider.models.embedding = 'second';
      Object.assign(provider, {
        embedTexts: stallUntilAborted,
        rerankPassages: stallUntilAborted,
      });
      const { page, rerankScore } = await findBestPassage('belt');
      assert.deepEqual([page, rerankScore], [3, undefined]);
    });
  },
  () => ({ aiProvider: createProvider() }),
);
