import wavefile from 'wavefile';
import { buildUserMessage } from '../chatClient.js';

const PROBE_TEXT = 'Ready';
const SAMPLE_RATE = 16_000;

function createSilentWav() {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', new Int16Array(SAMPLE_RATE));
  return wav.toBuffer();
}

export function createStatusOperations({ chatClient }, operations) {
  const probes = {
    chat: signal =>
      chatClient.requestOneToken([buildUserMessage(PROBE_TEXT)], signal),
    vision: chatClient.verifyVision,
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
