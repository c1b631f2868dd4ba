import { NOT_COVERED_TEXT } from '../../assistant/composeReply.js';
import { listSpokenSentences } from './spokenText.js';

const UNGROUNDED_REPLY_NOTICE = 'This is general advice, not from the manual.';
const UNGROUNDED_STEP_NOTICE = 'This step is not from the manual.';
const QUESTION_WITHOUT_VALUE_PATTERN = /^[^\d.!\n]*\?$/;

const pageListFormat = new Intl.ListFormat('en-US');

const givesAdvice = text =>
  text !== NOT_COVERED_TEXT && !QUESTION_WITHOUT_VALUE_PATTERN.test(text);

/** Returns the sentence that names each cited page once, or no sentence. */
export function narrateCitations(citations) {
  const pages = [...new Set(citations.map(({ page }) => String(page)))];
  return pages.length === 0
    ? []
    : [
        `See ${pages.length === 1 ? 'page' : 'pages'} ${pageListFormat.format(pages)} of the manual.`,
      ];
}

/** Returns `narrateDelta(delta)` for one reply. A listener sees no label, so a notice precedes ungrounded advice. */
export function createDeltaNarrator() {
  let hasGivenNotice = false;
  return ({ text, grounded }) => {
    const sentences = listSpokenSentences(text);
    if (grounded || hasGivenNotice || !givesAdvice(text.trim())) {
      return sentences;
    }
    hasGivenNotice = true;
    return [UNGROUNDED_REPLY_NOTICE, ...sentences];
  };
}

export const narrateReply = reply => [
  ...createDeltaNarrator()(reply),
  ...narrateCitations(reply.citations),
];

export function narrateStep({ order, text, manualRef, done }, stepCount) {
  const position = `Step ${order} of ${stepCount}${done ? ', already done' : ''}.`;
  const sentences = listSpokenSentences(text);
  return manualRef
    ? [position, ...sentences, ...narrateCitations([manualRef])]
    : [position, UNGROUNDED_STEP_NOTICE, ...sentences];
}
