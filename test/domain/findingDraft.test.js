import assert from 'node:assert/strict';
import { it } from 'node:test';
import { draftFinding } from '@sightglass/domain/findingDraft';
import { findingContentSchema } from '@sightglass/domain/records/findings';
import fc from 'fast-check';

it('takes the summary from the symptom and the cause from the reply', () => {
  const text =
    '**Likely cause:** A **dirty** filter [1].\n\n**Check next**\n1. Pull the filter [2].';
  assert.deepEqual(
    draftFinding(
      { text, grounded: true },
      'unit ices up. Customer says since Monday',
    ),
    {
      summary: 'Unit ices up',
      probableCause: 'A dirty filter.',
      confidence: 'medium',
    },
  );
});

for (const [text, expectedCause] of [
  ['Stop the unit first.\n**Probable cause**\n- A worn belt.', 'A worn belt.'],
  ['**Check next**\n1. Test the relay.', 'Test the relay.'],
  [
    'From the manual:\n\n> Set the gap to\n> 1/8 in. \\*cold\\* [1]',
    'Set the gap to 1/8 in. *cold*',
  ],
]) {
  it(`finds the cause in ${JSON.stringify(text)}`, () => {
    assert.equal(draftFinding({ text }).probableCause, expectedCause);
  });
}

it('does not take the notice that the manual lacks an answer for the cause', () => {
  const reply = {
    kind: 'not_covered',
    text: "This unit's manual doesn't cover that. A loose panel can rattle.",
  };
  assert.equal(
    draftFinding(reply, 'rattle').probableCause,
    'A loose panel can rattle.',
  );
});

it('does not use a question as the summary', () => {
  const reply = { text: 'The relay is open.' };
  assert.equal(draftFinding(reply, 'and how do I test it').summary, reply.text);
  assert.equal(draftFinding(reply, 'does not start').summary, 'Does not start');
  assert.equal(
    draftFinding(
      { ...reply, photoDescription: { observation: 'A burnt relay.' } },
      '',
    ).summary,
    'A burnt relay.',
  );
});

it('drafts a valid finding from any reply and question', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'ab1 *>#\n:.?\\[]-'),
    maxLength: 2000,
    size: 'large',
  });
  fc.assert(
    fc.property(
      textArbitrary,
      textArbitrary,
      (text, question) =>
        findingContentSchema.safeParse(draftFinding({ text }, question))
          .success,
    ),
    { seed: 6, numRuns: 300 },
  );
});
