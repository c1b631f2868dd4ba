import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createValueCheck } from '../../server/assistant/valueCheck/valueCheck.js';

/** Defines one test per sentence against the passage `text`. */
export function describeValueCases(
  name,
  { text, accepted = [], rejected = [], ...sources },
) {
  describe(name, () => {
    for (const sentence of [...accepted, ...rejected]) {
      const isExpectedToPass = accepted.includes(sentence);
      it(`${isExpectedToPass ? 'accepts' : 'rejects'}: ${sentence}`, () => {
        const { isVerified, unverifiedValues } = createValueCheck(
          sources,
        ).checkText(sentence, [{ text }]);
        assert.equal(
          isVerified,
          isExpectedToPass,
          `unverifiedValues=${unverifiedValues}`,
        );
      });
    }
  });
}
