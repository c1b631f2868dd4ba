import {
  isCalledAcceptable,
  isDefined,
  isPrescribed,
  isReportedAsObservation,
  isWordedAsDifference,
  isWordedAsTolerance,
} from './claimWording.js';
import { extractValues, isClaim } from './extractValues.js';
import { hasWrongDimension } from './hasWrongDimension.js';
import { isMisattributed } from './isMisattributed.js';
import {
  isDifferenceOf,
  isOutsideRanges,
  isSameKind,
  matchesValue,
} from './matchValues.js';
import { normalizeNotation } from './normalizeNotation.js';
import {
  contradictsPages,
  isFromOtherRow,
  isMislabelled,
  isOutsideSeries,
  listTerms,
  sharesSubject,
} from './pageAgreement.js';
import { parseSource } from './parseSource.js';
import { splitPhrases } from './splitPhrases.js';
import { isInOtherColumn } from './tableColumns.js';
import { hasReversedBound } from './valueBounds.js';
import { hasOppositeName } from './valueNames.js';
import { isMispaired, listPairs } from './valuePairs.js';

const MAX_DIFFERENCE_READINGS = 12;
const DIFFERENCE_NOUN_PATTERN = /\b(?:difference|differential|apart|spread)\b/i;

const includesMatch = (values, claim) =>
  values.some(value => matchesValue(claim, value));

function parseSentence(sentenceText) {
  const text = normalizeNotation(sentenceText).trim();
  const claims = extractValues(text).filter(isClaim);
  const phrases = splitPhrases(text, claims);
  const terms = new Set(phrases.flatMap(phrase => [...phrase.terms]));
  return { text, claims, phrases, terms, pairs: listPairs(text, claims) };
}

/** True when `pages` have the value of `claim`, and give it the role that `sentence` does. */
function isStatedByPages(sentence, claim, pages) {
  const phrase = sentence.phrases.find(({ values }) => values.includes(claim));
  const isSource = value =>
    matchesValue(claim, value) &&
    !isInOtherColumn(phrase.text, value) &&
    (!value.isTolerance || isWordedAsTolerance(sentence));
  return (
    pages.some(
      page => page.values.some(isSource) && !isMislabelled(claim, page),
    ) &&
    !isOutsideSeries(
      claim,
      pages.flatMap(page => page.values),
    ) &&
    !isFromOtherRow(phrase, claim, pages) &&
    !hasWrongDimension(sentence, claim) &&
    !hasOppositeName(phrase, claim, pages) &&
    !hasReversedBound(sentence, claim, pages) &&
    !isMispaired(sentence, claim, pages) &&
    !isMisattributed(sentence, claim, pages)
  );
}

/** A supplied value may be repeated, but not as what the manual specifies or defines. */
function isSupplied(
  sentence,
  claim,
  { pageValues, nameplateValues, suppliedValues, isCiting },
) {
  const hasDistractorOnPage = pageValues.some(value =>
    isSameKind(claim, value),
  );
  const isOnNameplate = includesMatch(nameplateValues, claim);
  if (isOnNameplate && (claim.key || !hasDistractorOnPage)) {
    return true;
  }
  if (!isOnNameplate && !includesMatch(suppliedValues, claim)) {
    return false;
  }
  if (
    claim.key ||
    claim.isCode ||
    claim.units[0]?.dimension === 'repetitionCount'
  ) {
    return !isDefined(sentence, claim) && !(isCiting && hasDistractorOnPage);
  }
  const isComparedWithPage = sentence.claims.some(
    other =>
      other !== claim &&
      other !== claim.rangePartner &&
      isSameKind(claim, other) &&
      includesMatch(pageValues, other),
  );
  return (
    !isPrescribed(sentence, claim) &&
    !(
      isCalledAcceptable(sentence, claim) && isOutsideRanges(claim, pageValues)
    ) &&
    (!isCiting ||
      isReportedAsObservation(sentence, claim) ||
      (isComparedWithPage &&
        /\b(?:your?|but|not|below|above)\b/i.test(sentence.text)))
  );
}

/** Two of a page's many values differ by almost any number, so both must be in the sentence or be the only two. */
function isDerivedDifference(
  sentence,
  claim,
  { pageValues, nameplateValues, suppliedValues },
) {
  if (!isWordedAsDifference(sentence, claim)) {
    return false;
  }
  const recentReadings = suppliedValues.slice(-MAX_DIFFERENCE_READINGS);
  const sourceValues = [...pageValues, ...nameplateValues, ...recentReadings];
  const statedValues = sentence.claims.filter(
    other => other !== claim && includesMatch(sourceValues, other),
  );
  const distractors = pageValues.filter(value => isSameKind(claim, value));
  return (
    isDifferenceOf(claim, recentReadings, sourceValues) ||
    isDifferenceOf(claim, statedValues, statedValues) ||
    ((distractors.length === 2 ||
      DIFFERENCE_NOUN_PATTERN.test(sentence.text)) &&
      distractors
        .slice(1)
        .some((value, index) =>
          isDifferenceOf(claim, [distractors[index]], [value]),
        ))
  );
}

/**
 * Creates the check that keeps a model's invented or altered values out of grounded text.
 *
 * @param {string} [sources.nameplate] the unit's confirmed nameplate fields
 * @param {string[]} [sources.suppliedTexts] the technician's messages and what was read from their photos
 */
export function createValueCheck({ nameplate = '', suppliedTexts = [] } = {}) {
  const nameplateValues = parseSource(
    nameplate.replace(/^voltage:/m, 'volts:'),
  ).values;
  const suppliedValues = suppliedTexts.flatMap(
    text => parseSource(text).values,
  );
  const pageByPassage = new Map();

  function getPage(passage) {
    if (!pageByPassage.has(passage)) {
      const title = passage.sectionTitle ?? '';
      pageByPassage.set(passage, {
        ...parseSource(`${title}\n\n${passage.text}`),
        titleTerms: listTerms(title),
      });
    }
    return pageByPassage.get(passage);
  }

  /** Technicians omit units ("suction is 95"), so such a number takes the unit that the reply gives it. */
  const listSuppliedValues = claim =>
    suppliedValues.map(value =>
      value.key || value.units.length > 0 || value.isCode || !isClaim(value)
        ? value
        : { ...value, units: claim.units },
    );

  return {
    /**
     * @param {string} text one sentence or step, without citation markers
     * @param {{text: string, sectionTitle?: string}[]} passages the passages that `text` cites
     * @param {boolean} [options.isCiting] false when `text` cites nothing and `passages` are those that its reply cites
     * @returns {{isVerified: boolean, isOnSubject: boolean, unverifiedValues: string[]}} text that has nothing in
     *   common with the passages that it cites is neither on subject nor verified; text that reverses them is not verified
     */
    checkText(text, passages, { isCiting = passages.length > 0 } = {}) {
      const sentence = parseSentence(text);
      const pages = passages.map(getPage);
      const pageValues = pages.flatMap(page => page.values);
      const unverifiedValues = sentence.claims
        .filter(claim => !isStatedByPages(sentence, claim, pages))
        .filter(claim => {
          const sources = {
            pageValues,
            nameplateValues,
            suppliedValues: listSuppliedValues(claim),
            isCiting,
          };
          return (
            !isSupplied(sentence, claim, sources) &&
            !isDerivedDifference(sentence, claim, sources)
          );
        })
        .map(claim => sentence.text.slice(claim.startIndex, claim.endIndex));
      const isOnSubject = !isCiting || sharesSubject(sentence, pages);
      return {
        isVerified:
          isOnSubject &&
          unverifiedValues.length === 0 &&
          !contradictsPages(sentence, pages),
        isOnSubject,
        unverifiedValues,
      };
    },
  };
}
