const TROUBLESHOOTING_TITLE =
  /trouble|diagnos|\bfault|\berror|\balarm|symptom|problem|malfunction|\bcauses?\b|remed/i;
const TROUBLESHOOTING_WORDS =
  /\b(check|causes?|remedy|defective|faulty|fail(s|ed|ure)?|replace|repair|incorrect|improper|loose|dirty|clogged|blocked|restricted|worn|broken|damaged|too (high|low)|(does|will) not)\b/gi;
const NUMBERED_STEP = /^(\d+[.)]|[a-z][.)]|step) /gim;
const NUMBER = /\d+/g;

const measureShare = (text, pattern, fullCount) =>
  Math.min(1, (text.match(pattern)?.length ?? 0) / fullCount);

const roundShare = share => Math.round(share * 100) / 100;

const hasTroubleshootingTitle = ({ context, sectionTitle, tableHeader }) =>
  TROUBLESHOOTING_TITLE.test([...context, sectionTitle, tableHeader].join(' '));

/** Rates, from 0 to 1, how much a chunk looks like the answer to each intent of a question. */
export const rateChunkIntents = chunk => ({
  symptom: roundShare(
    (hasTroubleshootingTitle(chunk) +
      measureShare(chunk.text, TROUBLESHOOTING_WORDS, 4)) /
      2,
  ),
  procedure: roundShare(measureShare(chunk.text, NUMBERED_STEP, 3) / 2),
  specification: roundShare(measureShare(chunk.text, NUMBER, 10) / 4),
});

/** Rates, from 0 to 1, how much the chunks of one page look like a troubleshooting page. */
export function rateTroubleshootingPage(chunks, termCount) {
  const text = chunks.map(chunk => chunk.text).join('\n');
  const fullWordCount = 3 + 0.08 * termCount;
  return roundShare(
    (chunks.some(hasTroubleshootingTitle) +
      measureShare(text, TROUBLESHOOTING_WORDS, fullWordCount)) /
      2,
  );
}
