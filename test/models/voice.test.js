import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedManual } from '../../dev/seed/seedManual.js';
import { encodeWav } from '../../server/realtime/audio/wav.js';
import {
  addFanNoise,
  createSilence,
  decodeSpeech,
  joinSignals,
  SPOKEN_QUESTION,
} from '../support/audioSignals.js';
import {
  createRealModelProvider,
  MODEL_TIMEOUT_MS,
} from '../support/realModels.js';
import { startSession } from '../support/realtimeClient.js';
import { startTestBackend } from '../support/testBackend.js';
import { createUnitJob, createWrittenPlan } from '../support/voiceScenarios.js';

const aiProvider = createRealModelProvider();
const skip =
  !(aiProvider.models.transcription && aiProvider.models.speech) &&
  'AI_TRANSCRIPTION_MODEL or AI_SPEECH_MODEL is not set';

function speakBesideFan(voice, speech) {
  voice.sendAudio(
    addFanNoise(joinSignals(createSilence(1000), speech, createSilence(2500))),
  );
  return voice.finishTurn();
}

test('voice with real models', { skip }, async context => {
  const { admin, technician, close } = await startTestBackend({ aiProvider });
  context.after(close);
  await seedManual(admin);
  const jobId = await createUnitJob(technician);
  const startVoice = fields =>
    startSession(
      technician,
      'voice',
      { jobId, ...fields },
      { timeoutMs: MODEL_TIMEOUT_MS },
    );

  await context.test('spoken commands move through a repair plan', async () => {
    const { id: planId } = await createWrittenPlan(technician, jobId);
    await technician.patch(`/plans/${planId}`, { acknowledgedSafety: true });
    const voice = await startVoice({ planId });
    await voice.finishTurn();
    for (const [text, expectedOrder] of [
      ['Next step.', 2],
      ['Repeat that.', 2],
      ['Go back.', 1],
      ['Okay, done.', 2],
    ]) {
      const speech = decodeSpeech(await aiProvider.synthesizeSpeech({ text }));
      const { stepOrder, records } = await speakBesideFan(voice, speech);
      assert.equal(
        stepOrder,
        expectedOrder,
        `"${text}" was heard as "${records[0]?.text}"`,
      );
    }
  });

  await context.test(
    'a spoken question gets a spoken reply that names its page',
    async () => {
      const { error, records, wavs } = await speakBesideFan(
        await startVoice(),
        SPOKEN_QUESTION,
      );
      const [question, reply] = records;
      assert.equal(error, undefined);
      assert.match(question.text, /compressor keeps short.cycling/i);
      assert.ok(
        reply.citations.some(({ page }) => page === 8),
        reply.text,
      );
      const heardEnding = await aiProvider.transcribeAudio({
        wav: encodeWav(decodeSpeech(wavs.at(-1))),
      });
      assert.match(heardEnding, /page.*\b(8|eight)\b.*manual/i);
    },
  );
});
