import { findCodeTerms } from './faultCodes.js';
import { isStopWord, normalizeText, splitWords, stemWord } from './words.js';

const MAX_SUBJECT_DEPTH = 3;
const MAX_FOLLOW_UP_TOPIC_COUNT = 2;
const SUBJECT_WEIGHTS = { withoutOwnTopic: 1, withOwnTopic: 0.4 };
const BACK_REFERENCE =
  /^\W*(and|so|ok|okay|then|now|what about|how about|what if)\b|\b(it|its|that|this|those|these|them|they|same|still)\b/;
// Words that can be asked about any subject.
const GENERIC_STEMS = new Set(
  `adjust bad buy cause change check clean clear continue correct cost detail difference done exactly explain find fine
  first fix good help idea install issue likely locate location long luck measure new next nope normal nothing number often
  option order part possible problem range read reason remove repair replace reset safe simple size spec step test thanks
  tool understand value verify work yeah yep yes`
    .split(/\s+/)
    .map(stemWord),
);

/** Returns the weight that `text` gives to the question before it: 0 when it stands alone. */
function getSubjectWeight(text) {
  const topicCount = splitWords(text)
    .map(stemWord)
    .filter(
      stem =>
        !isStopWord(stem) && !GENERIC_STEMS.has(stem) && !/^\d/.test(stem),
    ).length;
  if (findCodeTerms(text).length > 0) {
    return 0;
  }
  if (topicCount === 0) {
    return SUBJECT_WEIGHTS.withoutOwnTopic;
  }
  return topicCount <= MAX_FOLLOW_UP_TOPIC_COUNT && BACK_REFERENCE.test(text)
    ? SUBJECT_WEIGHTS.withOwnTopic
    : 0;
}

/**
 * Returns `query`, then the earlier questions that it depends on, as `{query, text, weight}` with normalized `text`.
 *
 * @param {string[]} previousQueries oldest first
 */
export function resolveFollowUp(query, previousQueries = []) {
  const parts = [];
  let weight = 1;
  for (const part of [
    query,
    ...previousQueries.slice(-MAX_SUBJECT_DEPTH).reverse(),
  ]) {
    if (weight > 0) {
      const text = normalizeText(part);
      parts.push({ query: part, text, weight });
      weight *= getSubjectWeight(text);
    }
  }
  return parts;
}
