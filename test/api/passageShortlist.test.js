import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createPassageShortlist } from '../../server/assistant/passageShortlist.js';

const buildPassages = scores =>
  scores.map(score => ({ score, text: 'valve '.repeat(400) }));
const PASSAGES = buildPassages([12, 8, 7, 6, 5, 4]);

for (const [scores, expectedCount] of [
  [[], 0],
  [[12, 8, 7], 1],
  [[12, 11, 7], 2],
  [[5, 5, 5, 5, 5], 5],
]) {
  it(`keeps ${expectedCount} likely passages of the scores [${scores}]`, () => {
    const passages = buildPassages(scores);
    assert.deepEqual(
      createPassageShortlist().selectPassages(passages),
      passages.slice(0, expectedCount),
    );
  });
}

for (const [name, durationsMs, expectedCount] of [
  ['a fast server', [400], 6],
  ['a server that reads half of them in the budget', [1900], 3],
  ['a slow server', [20_000], 1],
  ['a slow server that had the last prompts cached', [20_000, 50, 50], 1],
  ['a fast server that stalled long ago', [20_000, ...Array(8).fill(400)], 6],
]) {
  it(`selects ${expectedCount} of 6 passages for ${name}`, () => {
    const shortlist = createPassageShortlist();
    durationsMs.forEach(durationMs =>
      shortlist.recordPrefill(PASSAGES, durationMs),
    );
    shortlist.recordPrefill([], 100);
    assert.equal(shortlist.selectPassages(PASSAGES).length, expectedCount);
  });
}
