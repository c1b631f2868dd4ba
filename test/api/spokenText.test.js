import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { NOT_COVERED_TEXT } from '../../server/assistant/composeReply.js';
import {
  createDeltaNarrator,
  narrateCitations,
} from '../../server/realtime/speech/narration.js';
import { parsePlanCommand } from '../../server/realtime/speech/planCommands.js';
import { listSpokenSentences } from '../../server/realtime/speech/spokenText.js';
import { cleanTranscript } from '../../server/realtime/speech/transcripts.js';

const SPOKEN_TEXT_BY_MARKDOWN = {
  '**Check next**\n1. Measure 24 VAC at L1-L2 [2].':
    'Check next|Measure 24 volts A-C at L 1 to L 2.',
  '45/5 µF ±6%, 440V': '45/5 microfarads plus or minus 6 percent, 440 volts',
  'Order CAP-4505-440 for the RT-48W.':
    'Order C A, P, 4 5 0 5, 4 4 0 for the R T, 4 8 W.',
  'E3, F.12 or RT-48C/230': 'E 3, F point 1 2 or R T, 4 8 C/230',
  'E1 50 psi': 'E 1, 50 P S I',
  'Clearance 36 min.': 'Clearance 36 min.',
  'R-410A or R-22': 'R 4 10 A, or R 22',
  '3.5" w.c. or .35 in. w.c.':
    '3.5 inches of water column or 0.35 inches of water column.',
  '1/8 in. or 1-1/8 in. or 1½"':
    '1 eighth inch or 1 and 1 eighth inches or 1 and 1 half inches',
  '-10 to 40 °F, 10–15 A': 'minus 10 to 40 degrees Fahrenheit, 10 to 15 amps',
  '- −4 °C': 'minus 4 degrees Celsius',
  '1 V, 0.1 V, 11 V': '1 volt, 0.1 volts, 11 volts',
  '2 MΩ, 2 mΩ, 2 kΩ': '2 mega-ohms, 2 milli-ohms, 2 kilo-ohms',
  '208/230-3-60': '208/230 volts, 3 phase, 60 hertz',
  '25 ft-lb or 35 in-lb': '25 foot pounds or 35 inch pounds',
  'Put 2 in the slot; see Table 3-5.': 'Put 2 in the slot; see Table 3-5.',
  'It shows "31".': 'It shows 31.',
  '> 1\\. Test the low\n> pressure switch at\n> 50 psi.\n> \\> 5 A is high [1]':
    'Test the low pressure switch at 50 P S I.|more than 5 amps is high',
  '> Tighten the accu-\n> mulator to 25 ft-\n> lb or 35 in-\n> lbs.':
    'Tighten the accumulator to 25 foot pounds or 35 inch pounds.',
  '> Charge R-\n> 410A to 118-\n> 135 psi.':
    'Charge R 4 10 A, to 118 to 135 P S I.',
};

test('text is rewritten for the ear', () => {
  for (const [markdown, expected] of Object.entries(SPOKEN_TEXT_BY_MARKDOWN)) {
    assert.equal(listSpokenSentences(markdown).join('|'), expected);
  }
});

test('rewriting never adds, drops or reorders a digit', () => {
  const fragment = fc.oneof(
    fc.nat(500).map(String),
    fc.constantFrom(...' -/.,"±~*xAVER', ' in.', ' psig', ' °F', 'µF', ' lb'),
  );
  const getDigits = text => text.replace(/\D/g, '');
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      // A bare decimal point gains a leading zero.
      const text = `Use ${fragments.join('')}`.replace(/(?<!\d)\./g, '');
      assert.equal(
        getDigits(listSpokenSentences(text).join('')),
        getDigits(text),
      );
    }),
    { seed: 8, numRuns: 3000 },
  );
});

test('ungrounded advice is announced once, and each page is named once', () => {
  const narrateDelta = createDeltaNarrator();
  const texts = [
    NOT_COVERED_TEXT,
    ' Does it hum?',
    ' Is it at 45 psi?',
    ' Go.',
  ];
  assert.deepEqual(
    texts.map(text => narrateDelta({ text, grounded: false }).length),
    [1, 1, 2, 1],
  );
  assert.deepEqual(narrateCitations([{ page: 8 }, { page: 10 }, { page: 8 }]), [
    'See pages 8 and 10 of the manual.',
  ]);
});

test('only a whole utterance is a plan command', () => {
  for (const [transcript, expected] of [
    ['Next one, please.', 'next'],
    ["That's done.", 'done'],
    ['Done. Done.', 'done'],
    ['Repeat?', 'repeat'],
    ['Go back one step', 'back'],
    ['Not done', null],
    ['Is it done', null],
    ['Step one done', null],
    ['Step 4 is done', null],
    ['What do I check next?', null],
    ['I acknowledge the warnings', null],
  ]) {
    assert.equal(parsePlanCommand(transcript), expected, transcript);
  }
});

test('what a model writes for noise is no transcript', () => {
  const vocabulary = ['Acme', 'RT-48C', 'E1', 'E2', 'E3'];
  for (const [text, expected] of [
    [' (fan whirring) ', ''],
    ['Thanks for watching!', ''],
    ['Acme, RT-48C, E1, E2.', ''],
    ['Acme, RT-48C', ''],
    ['...', ''],
    ['E3', 'E3'],
    ['It hums [click]\n and stops (E2).', 'It hums and stops (E2).'],
  ]) {
    assert.equal(cleanTranscript(text, vocabulary), expected);
  }
});
