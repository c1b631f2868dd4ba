import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { requestReply } from '../../dev/chatEvents.js';
import { seedManual } from '../../dev/seed/seedManual.js';
import { describeEachStorage } from '../support/describeEachStorage.js';
import {
  createEquipment,
  createJob,
  createMessage,
} from '../support/recordFactories.js';
import { createFinding, createPlan } from '../support/repairFactories.js';

const EXPECTED_LINES_BY_QUESTION = {
  'The board shows E4': [
    '**Likely cause:** E4 (4 flashes): Limit switch open [1].',
    '**Check next**',
    '1. Replace dirty filters and check the blower [1].',
    '2. Confirm a temperature rise of 35 to 65 °F [1].',
  ],
  'It is noisy': [
    '**Likely cause:** Loose or worn belt [1].',
    '**Check next**',
    '1. Adjust to 1/2 in. deflection at mid-span [1].',
    '2. Replace a glazed belt [1].',
    '**Other causes**',
    '- Worn bearings. Replace the motor if the shaft has radial play [1].',
  ],
  'What is the nominal airflow?': [
    '**From the manual:** Nominal airflow: 1,600 cfm [1].',
  ],
  'What is the part number of the contactor?': [
    '**From the manual:** CON-2P40-24: Contactor, 2 pole, 40 A, 24 V coil [1].',
  ],
};

describeEachStorage('the development AI provider', backend => {
  before(() => seedManual(backend.admin));

  async function createUnitJob() {
    const job = await createJob(backend.technician);
    return { job, unit: await createEquipment(backend.technician, job) };
  }

  for (const [text, expected] of Object.entries(EXPECTED_LINES_BY_QUESTION)) {
    test(`answers "${text}" from the highlighted rows`, async () => {
      const { job } = await createUnitJob();
      const { id } = await createMessage(backend.technician, job, { text });
      const { reply } = await requestReply(backend.technician, id);
      assert.deepEqual(reply.text.split(/\n+/), expected);
    });
  }

  test('plans from the remedy of one table row', async () => {
    const { job, unit } = await createUnitJob();
    const finding = await createFinding(backend.technician, job, {
      equipmentId: unit.id,
      summary: 'Blower is noisy',
      probableCause: 'Loose or worn belt',
    });
    const { steps } = await createPlan(backend.technician, finding);
    assert.deepEqual(
      steps.map(step => [step.text, step.manualRef.page]),
      [
        ['Adjust to 1/2 in. deflection at mid-span.', 9],
        ['Replace a glazed belt.', 9],
      ],
    );
  });
});
