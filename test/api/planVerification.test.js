import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { createValueCheck } from '../../server/assistant/valueCheck/valueCheck.js';
import { extractWarnings } from '../../server/plans/manualWarnings.js';
import { retrievePlanPassages } from '../../server/plans/planPassages.js';
import { verifyPlan } from '../../server/plans/verifyPlan.js';
import { buildPassage } from '../support/passageFactories.js';

const SEAL_WARNING =
  'Hot liquid can scald. Close both valves and let the pump cool.';
const procedure = buildPassage(20, 'Replacing the shaft seal', [
  'WARNING',
  SEAL_WARNING,
  'Tools: 13 mm socket, seal puller.',
  '1. Drain the casing and remove the coupling guard.',
  '2. Never lubricate the seal faces with grease.',
  '3. Tighten the flange bolts in a cross pattern to',
  '35 Nm.',
]);
const PASSAGES = [
  { ...procedure, warnings: extractWarnings(procedure) },
  buildPassage(2, 'Safety', [
    'DANGER: Electric shock. Switch off the supply and wait 5 minutes.',
  ]),
];

const verifyOutput = (output, passages = PASSAGES) =>
  verifyPlan(
    {
      warnings: [],
      tools: [],
      steps: [{ text: 'Tidy the site.', passage: null }],
      ...output,
    },
    passages,
    createValueCheck({ nameplate: 'voltage: 460 V' }),
  );

const verifyStep = (text, passage) =>
  verifyOutput({ steps: [{ text, passage }] }).steps[0];

const verifyStepTexts = texts =>
  verifyOutput({
    steps: texts.map(text => ({ text, passage: null })),
  }).steps.map(step => step.text);

const SEAL_STEPS = [
  'Switch off the pump.',
  'Remove the seal.',
  'Fit the new seal.',
  'Start the pump.',
];

it('keeps one pass of a plan that the model repeats', () => {
  for (const repeatedSteps of [SEAL_STEPS, [...SEAL_STEPS, SEAL_STEPS[0]]]) {
    assert.deepEqual(
      verifyStepTexts([...SEAL_STEPS, ...repeatedSteps]),
      SEAL_STEPS,
    );
  }
});

it('keeps the steps that a procedure repeats', () => {
  const cycle = ['Evacuate the lines.', 'Fill with nitrogen.', 'Wait.'];
  for (const steps of [
    [...SEAL_STEPS, SEAL_STEPS[0]],
    [...SEAL_STEPS, ...SEAL_STEPS, 'Check both seals for leaks.'],
    [...cycle, ...cycle, cycle[0]],
  ]) {
    assert.deepEqual(verifyStepTexts(steps), steps);
  }
});

it('highlights only the lines that a reworded step rests on', () => {
  const { text, manualRef } = verifyStep(
    '4. Tighten flange bolts to 35 Nm, crosswise [1].',
    1,
  );
  assert.equal(text, 'Tighten flange bolts to 35 Nm, crosswise.');
  assert.equal(
    manualRef.excerpt,
    '3. Tighten the flange bolts in a cross pattern to\n35 Nm.',
  );
  assert.deepEqual(manualRef.rectangles, procedure.rectangles.slice(-2));
});

it('quotes the manual in place of a step that alters a value or reverses an instruction', () => {
  assert.equal(
    verifyStep('Switch on the supply and wait.', 2).text,
    'Switch off the supply and wait 5 minutes.',
  );
  assert.equal(
    verifyStep('Open both valves and let it cool.', 1).text,
    'Close both valves and let the pump cool.',
  );
  assert.equal(
    verifyStep('Tighten the flange bolts to 53 Nm.', 1).text,
    'Tighten the flange bolts in a cross pattern to 35 Nm.',
  );
  assert.equal(
    verifyStep('Lubricate the seal faces with grease.', 1).text,
    'Never lubricate the seal faces with grease.',
  );
});

for (const [text, passage] of [
  ['Align the motor with a laser tool and check the pump.', 1],
  ['Drain the casing.', 2],
  ['Drain the casing.', 9],
  ['Drain the casing.', 0],
  ['Confirm 460 V at the starter.', null],
]) {
  it(`keeps "${text}" without a reference to passage ${passage}`, () => {
    assert.deepEqual(verifyStep(text, passage), { text, manualRef: null });
  });
}

it('finds the passage of a copied step that has no reference', () => {
  const text = 'Tighten the flange bolts in a cross pattern to 35 Nm.';
  const output = { steps: [{ text, passage: null }] };
  const { steps, warnings } = verifyOutput(output);
  assert.deepEqual([steps[0].text, steps[0].manualRef.page], [text, 20]);
  assert.match(warnings.at(-1).text, /Hot liquid can scald/);

  const otherProcedure = buildPassage(31, 'Replacing the casing', [text]);
  assert.equal(
    verifyOutput(output, [...PASSAGES, otherProcedure]).steps[0].manualRef,
    null,
  );
});

for (const text of [
  'Tighten the flange bolts in a cross pattern to 53 Nm.',
  'Tighten the motor bolts to 35 Nm.',
]) {
  it(`finds no passage for "${text}"`, () => {
    assert.deepEqual(verifyStep(text, null), {
      text: text.replace(/\d+ Nm/, '[look up this value]'),
      manualRef: null,
    });
  });
}

it('removes unverified values from unsupported steps, warnings and tools', () => {
  const { warnings, tools, steps } = verifyOutput({
    warnings: [{ text: 'Keep clear above 12 bar.', passage: 1 }],
    tools: [
      '13 mm socket',
      '19 mm spanner',
      'Spanner',
      'torque wrench (20-80 Nm)',
      '',
    ],
    steps: [{ text: 'Charge the tank to 2 to 2.5 bar.', passage: null }],
  });
  assert.equal(warnings.at(-1).text, 'Keep clear above [look up this value].');
  assert.deepEqual(tools, ['13 mm socket', 'Spanner', 'Torque wrench']);
  assert.equal(steps[0].text, 'Charge the tank to [look up this value].');
});

it('never shows an altered value, whichever passage is cited', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 600, max: 999 }),
      fc.constantFrom(
        ' Nm',
        'Nm',
        ' N·m',
        ' ft-lb',
        '.5 Nm',
        ' minutes',
        '\u00A0°F',
        '½ in.',
      ),
      fc.constantFrom(
        'Tighten the flange bolts to',
        'Switch off the supply and wait',
        'Set the relay to',
      ),
      fc.constantFrom(null, 1, 2, 3),
      (number, unit, action, passage) => {
        const items = [{ text: `${action} ${number}${unit}.`, passage }];
        const { warnings, tools, steps } = verifyOutput({
          warnings: items,
          steps: items,
          tools: [`Gauge, ${number}${unit}`],
        });
        const shownText = [
          ...tools,
          ...[...warnings, ...steps].map(item => item.text),
        ].join('\n');
        assert.doesNotMatch(shownText, new RegExp(number));
      },
    ),
    { seed: 6, numRuns: 200 },
  );
});

it("adds the cited section's warning, and shows a restated warning whole", () => {
  const { warnings } = verifyOutput({
    warnings: [
      { text: 'Risk of electric shock.', passage: 2 },
      { text: 'Hot liquid can scald.', passage: 1 },
    ],
    steps: [{ text: 'Drain the casing.', passage: 1 }],
  });
  assert.deepEqual(
    warnings.map(({ text, manualRef }) => [text, manualRef.page]),
    [
      [SEAL_WARNING, 20],
      ['Electric shock. Switch off the supply and wait 5 minutes.', 2],
    ],
  );
});

it('warns to isolate the unit unless the manual does, and fails without steps', () => {
  assert.match(
    verifyOutput({ steps: [{ text: 'Drain the casing.', passage: 1 }] })
      .warnings[0].text,
    /lock out/,
  );
  assert.match(verifyOutput({}, []).warnings[0].text, /lock out/);
  assert.throws(() => verifyStep('[1]', 1), { code: 'assistant_unavailable' });
});

it('follows a procedure onto the next page, which keeps its warning', async () => {
  const chunks = [
    procedure,
    buildPassage(21, procedure.sectionTitle, ['4. Prime the pump.']),
    buildPassage(21, 'Storage', ['Keep the pump dry.']),
  ];
  const passages = await retrievePlanPassages(
    {
      retrievePassages: async () => [procedure],
      listPagePassages: async ({ page }) =>
        chunks.filter(chunk => chunk.page === page),
    },
    {
      manualId: 'manual',
      finding: { summary: 'Seal leaks', probableCause: '', citations: [] },
      tokenBudget: 1000,
    },
  );
  assert.deepEqual(
    passages.map(passage => passage.text),
    [procedure.text, '4. Prime the pump.'],
  );
  const { warnings, steps } = verifyOutput(
    { steps: [{ text: 'Prime the pump.', passage: 2 }] },
    passages,
  );
  assert.deepEqual(
    [warnings[1].text, steps[0].manualRef.page],
    [SEAL_WARNING, 21],
  );
});
