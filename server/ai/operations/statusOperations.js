import sharp from 'sharp';
import wavefile from 'wavefile';
import { buildUserMessage } from '../chatClient.js';

const PROBE_TEXT = 'Ready';
const SAMPLE_RATE = 16_000;

const createBlankImage = () =>
  sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();

function createSilentWav() {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', new Int16Array(SAMPLE_RATE));
  return wav.toBuffer();
}

export function createStatusOperations(
  { modelClient, chatClient },
  operations,
) {
  const requestOneToken = images =>
    modelClient.runWithDeadline(null, signal =>
      chatClient.requestCompletion(
        { messages: [buildUserMessage(PROBE_TEXT, images)], maxTokens: 1 },
        signal,
      ),
    );

  const probes = {
    chat: () => requestOneToken([]),
    vision: async () => requestOneToken([await createBlankImage()]),
    embedding: () =>
      operations.embedTexts({ texts: [PROBE_TEXT], kind: 'query' }),
    rerank: () =>
      operations.rerankPassages({ query: PROBE_TEXT, passages: [PROBE_TEXT] }),
    transcription: () => operations.transcribeAudio({ wav: createSilentWav() }),
    speech: () => operations.synthesizeSpeech({ text: PROBE_TEXT }),
  };

  return {
    /** Sends the smallest real request to the model of `role`, and rejects unless it answers. */
    async probeModel(role) {
      await probes[role]();
    },
  };
}
