import { matchesValue } from './matchValues.js';
import { isConvertible, isSameUnit } from './units.js';

const TOLERANCE_SEPARATOR_PATTERN = /^[.,) (]*± ?$/;
const BRACKET_SEPARATOR_PATTERN = /^\.?\s?\($/;

const isOtherUnitOfDimension = ([left], [right]) =>
  left && right && isConvertible(left, right) && !isSameUnit(left, right);

/** Returns the `values` that `text` joins, as `{relation, members}`: "3 to 5 s", "60 ± 5 Hz" and "35 psi (2.4 bar)". */
export function listPairs(text, values) {
  const pairs = [];
  values.slice(1).forEach((right, index) => {
    const left = values[index];
    const separator = text.slice(left.endIndex, right.startIndex);
    if (left.rangePartner === right) {
      pairs.push({ relation: 'range', members: [left, right] });
    } else if (TOLERANCE_SEPARATOR_PATTERN.test(separator)) {
      // In "35 psi (2.4 bar) ± 2 psi" the tolerance applies to both spellings.
      const { relation, members } = pairs.at(-1) ?? {};
      const isBracketed = relation === 'conversion' && members[1] === left;
      for (const nominal of isBracketed ? members : [left]) {
        pairs.push({ relation: 'tolerance', members: [nominal, right] });
      }
    } else if (
      BRACKET_SEPARATOR_PATTERN.test(separator) &&
      isOtherUnitOfDimension(left.units, right.units) &&
      !left.rangePartner
    ) {
      pairs.push({ relation: 'conversion', members: [left, right] });
    }
  });
  return pairs;
}

/** True when `pages` have both members of the pair, but pair one of them only with other values. */
function isMismatchedPair({ relation, members: claims }, pages) {
  const pagePairs = pages
    .flatMap(page => page.pairs)
    .filter(pair => pair.relation === relation)
    .map(pair => pair.members);
  const pairedValues = new Set(pagePairs.flat());
  const matchesByClaim = claims.map(claim =>
    pages.flatMap(page =>
      page.values.filter(value => matchesValue(claim, value)),
    ),
  );
  return (
    matchesByClaim.every(matches => matches.length > 0) &&
    matchesByClaim.some(matches =>
      matches.every(value => pairedValues.has(value)),
    ) &&
    !pagePairs.some(members =>
      [members, members.toReversed()].some(values =>
        claims.every((claim, index) => matchesValue(claim, values[index])),
      ),
    )
  );
}

/** True when `claim` is part of a range, tolerance or conversion that `sentence` assembles from different ones. */
export const isMispaired = (sentence, claim, pages) =>
  sentence.pairs.some(
    pair => pair.members.includes(claim) && isMismatchedPair(pair, pages),
  );
