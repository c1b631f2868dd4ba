import assert from 'node:assert/strict';
import { seedManual } from '../../dev/seed/seedManual.js';
import { createAssistantService } from '../../server/assistant/assistantService.js';
import { respondWithStream, startMockModelServer } from './mockModelServer.js';
import { createEquipment, createJob } from './recordFactories.js';
import { startTestBackend } from './testBackend.js';

export const PASSAGES = [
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

/** Starts a mock model server and an in-memory backend with the seed manual. */
export async function startAnswerPipeline() {
  const mock = await startMockModelServer();
  const backend = await startTestBackend({ isInMemory: true });
  const { technician } = backend;
  await seedManual(backend.admin);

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

  return {
    mock,
    backend,
    generateReply,
    getLastPrompt,
    close: () => Promise.all([mock.close(), backend.close()]),
  };
}
