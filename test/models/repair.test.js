import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { seedManual } from '../../dev/seed/seedManual.js';
import { createFakeAiProvider } from '../../dev/server/fakeAi/fakeAiProvider.js';
import { createImage, createPhoto } from '../support/photoFactories.js';
import { createRealModelProvider } from '../support/realModels.js';
import {
  createDiagnosis,
  createFinding,
  createPlan,
} from '../support/repairFactories.js';
import { startTestBackend } from '../support/testBackend.js';

const { contextTokens, readNameplate, summarizeFinding, generateRepairPlan } =
  createRealModelProvider();
const backend = await startTestBackend({
  isInMemory: true,
  aiProvider: {
    ...createFakeAiProvider(),
    contextTokens,
    readNameplate,
    summarizeFinding,
    generateRepairPlan,
  },
});
after(backend.close);
const { technician } = backend;
await seedManual(backend.admin);
const { job, reply } = await createDiagnosis(technician);

it('summarizes a reply as a finding', async context => {
  const finding = await technician.post('/ai/finding', { messageId: reply.id });
  context.diagnostic(JSON.stringify(finding));
  assert.match(`${finding.summary} ${finding.probableCause}`, /refrigerant/i);
});

it("plans a repair from the manual's procedure and warning", async context => {
  const { warnings, tools, steps } = await createPlan(
    technician,
    await createFinding(technician, job),
  );
  context.diagnostic(
    JSON.stringify({
      warnings,
      tools,
      steps: steps.map(step => [step.text, step.manualRef?.page]),
    }),
  );
  assert.ok(steps.some(step => step.manualRef?.page === 10));
  assert.match(warnings.join(), /discharge the capacitor/);
});

it('reads the model from a drawn nameplate', async context => {
  const text = {
    text: 'ACME\nMODEL: RT-48C\nSERIAL: 7731542',
    fontfile: 'src/assets/fonts/Inter-Bold.ttf',
    font: 'Inter Bold',
    dpi: 280,
    rgba: true,
  };
  const image = await createImage(512, 256, 'silver')
    .composite([{ input: { text } }])
    .jpeg()
    .toBuffer();
  const photo = await createPhoto(
    technician,
    job,
    { kind: 'nameplate' },
    image,
  );
  const reading = await technician.post('/ai/nameplate', { photoId: photo.id });
  context.diagnostic(JSON.stringify(reading));
  assert.equal(reading.model, 'RT-48C');
});
