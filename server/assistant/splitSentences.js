const ABBREVIATIONS =
  'in|ins|ft|lbs?|oz|fl|sq|no|figs?|approx|max|min|deg|vs|ref|sec|p|w|e\\.g|i\\.e';

// A sentence ends at a line break, or at its punctuation and citation markers, once what follows is not in lower case.
// A full stop after an abbreviation or a list number ends nothing, so a number is never separated from its unit.
const SENTENCE_END_PATTERN = new RegExp(
  [
    '\\S(?<!^\\s*\\[\\d+\\])(?= *\\n\\s*(?:[^\\s[a-z]|[a-z][.)] |\\[\\d+\\] +\\w))',
    `(?<!\\b(?:${ABBREVIATIONS}|${ABBREVIATIONS.toUpperCase()}|No|Figs?|Max|Min|Approx)|^[\\s*]*\\d{1,2})[.!?][*)"”]*(?: ?\\[[^\\]]{1,20}\\])*(?= +[*"“(]*\\p{Lu})`,
  ].join('|'),
  'u',
);

/** Splits streamed `text` into its complete `sentences`, each with its leading whitespace, and the `remainder`. */
export function splitSentences(text) {
  const sentences = [];
  let remainder = text;
  for (let match; (match = SENTENCE_END_PATTERN.exec(remainder));) {
    const endIndex = match.index + match[0].length;
    sentences.push(remainder.slice(0, endIndex));
    remainder = remainder.slice(endIndex);
  }
  return { sentences, remainder };
}
