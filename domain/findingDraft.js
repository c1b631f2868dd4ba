import { removeCitationMarkers } from './assistant/citationMarkers.js';

const MAX_SUMMARY_LENGTH = 140;
const MAX_CAUSE_LENGTH = 600;

const QUESTION_PATTERN =
  /\?|^(?:and |so |ok,? )?(?:what|which|where|when|why|how|is|are|can|should|does|do)\b(?! ?n[o'’]t)/i;
const CAUSE_LABEL_PATTERN =
  /^(?:most )?(?:likely|probable|possible) causes?(?::\s*|$)/i;

/** Shortens `text` at a word boundary, so that no number is cut. */
const shortenText = (text, maxLength) =>
  text.length > maxLength
    ? `${text.slice(0, maxLength).replace(/\s+\S*$/, '')}…`
    : text;

const listPlainLines = markdown =>
  removeCitationMarkers(markdown)
    .replace(
      /^(> .*)((?:\n> .*)+)/gm,
      (_, first, rest) => first + rest.replace(/\n>/g, ''),
    )
    .replace(/^\s*(?:[>*-]|#+|\d+[.)]) +/gm, '')
    .replace(/^\*\*([^*.:\n]+)\*\*$/gm, '$1:')
    .replace(/\\(.)|[*`]/g, '$1')
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);

function findCause(reply) {
  // The first sentence of a `not_covered` reply only says that the manual has no answer.
  const lines = listPlainLines(
    reply.kind === 'not_covered'
      ? reply.text.replace(/^[^.]*manual[^.]*\./, '')
      : reply.text,
  );
  const labelIndex = lines.findIndex(line => CAUSE_LABEL_PATTERN.test(line));
  return (
    lines
      .slice(Math.max(0, labelIndex))
      .map(line => line.replace(CAUSE_LABEL_PATTERN, ''))
      .find(line => line && !line.endsWith(':')) ?? ''
  );
}

/**
 * Drafts a finding from the text of `reply`, without a model. The summary is the symptom that the technician stated or
 * photographed, and the cause where they only asked a question.
 */
export function draftFinding(reply, questionText = '') {
  const cause = findCause(reply);
  const [statement] = questionText.trim().split(/\n|[.!] +(?=[A-Z])/);
  const symptom = QUESTION_PATTERN.test(statement) ? '' : statement;
  const summary =
    symptom || reply.photoDescription?.observation || cause || 'Diagnosis';
  return {
    summary: shortenText(
      summary[0].toUpperCase() + summary.slice(1),
      MAX_SUMMARY_LENGTH,
    ),
    probableCause: shortenText(cause, MAX_CAUSE_LENGTH),
    confidence: reply.grounded ? 'medium' : 'low',
  };
}
