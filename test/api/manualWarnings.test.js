import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  extractWarnings,
  formatWarning,
} from '../../server/plans/manualWarnings.js';
import { selectLines } from '../../server/plans/passageLines.js';
import { buildPassage } from '../support/passageFactories.js';

it('ends a warning at a gap or the next signal word, and ignores other uses of the word', () => {
  const passage = buildPassage(1, '', [
    'Warning light flashes when the tank is empty.',
    '! CAUTION',
    '',
    'The casing stays hot after the pump',
    'has stopped.',
    '',
    'The pump is now ready for service.',
    'WARNING Keep hands clear of the shaft.',
    'Danger! Vent the casing before you open it.',
  ]);
  assert.deepEqual(extractWarnings(passage).map(formatWarning), [
    'The casing stays hot after the pump has stopped.',
    'Keep hands clear of the shaft.',
    'Vent the casing before you open it.',
  ]);
});

it('joins a signal word to the text below it in any reading order, and skips its definition', () => {
  const passage = buildPassage(1, '', [
    'CAUTION: Indicates a risk of minor injury.',
    '',
    'WARNING',
    'SCALDING AND PRESSURE',
    'HAZARD',
    'Vent the casing first.',
    'AVERTISSEMENT',
  ]);
  assert.deepEqual(
    extractWarnings(selectLines(passage, [2, 3, 4, 5, 0, 1])).map(
      formatWarning,
    ),
    ['SCALDING AND PRESSURE HAZARD\nVent the casing first.'],
  );
});
