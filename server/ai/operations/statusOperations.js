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
  const requestOneToken = (images, signal) =>
    modelClient.runWithDeadline(signal, deadlineSignal =>
      chatClient.requestCompletion(
        { messages: [buildUserMessage(PROBE_TEXT, images)], maxTokens: 1 },
        deadlineSignal,
      ),
    );

  const probes = {
    chat: signal => requestOneToken([], signal),
    vision: async signal => requestOneToken([await createBlankImage()], signal),
    embedding: signal =>
      operations.embedTexts({ texts: [PROBE_TEXT], kind: 'query', signal }),
    rerank: signal =>
      operations.rerankPassages({
        query: PROBE_TEXT,
        passages: [PROBE_TEXT],
        signal,
      }),
    transcription: signal =>
      operations.transcribeAudio({ wav: createSilentWav(), signal }),
    speech: signal => operations.synthesizeSpeech({ text: PROBE_TEXT, signal }),
  };

  return {
    /** Sends the smallest real request to the model of `role`, and rejects unless it answers. */
    async probeModel({ role, signal }) {
      await probes[role](signal);
    },
  };
}
