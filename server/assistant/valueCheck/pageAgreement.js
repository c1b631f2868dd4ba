import { extractValues } from './extractValues.js';
import { isSameKind, matchesValue } from './matchValues.js';
import { reversesInstruction } from './reversesInstruction.js';

const STEM_LENGTH = 4;
const MIN_SHARED_TERM_FRACTION = 0.25;
const MIN_RESTATED_FRACTION = 0.6;

const STATEMENT_BOUNDARY_PATTERN =
  /(?<=[.!?])\s+(?=[A-Z\d])|\n(?=[A-Z][a-z\d]|[•-])/;
const CONDITION_PATTERN = /\b(?:if|when|unless)\b[^,;]*/i;
const COMPARISON_PATTERN =
  /\b(?:above|below|over|under|high(?:er)?|low(?:er)?|more|less)\b/gi;

// Function words, and the words with which any reply is framed.
const IGNORED_WORDS = new Set(
  `the and for with that this these those from into its are was were has have had not but can may might will would could should
  must then than when while also any all each your you they them there which what how per about between likely probably cause
  caused check next expect expected value warning manual says states means indicates code fault error make sure verify
  inspect ensure confirm first unit see read reads according passage within range reading measured too`.split(
    /\s+/,
  ),
);

/** Returns the stems of the words in `text` that carry its subject. */
export const listTerms = text =>
  new Set(
    (text.toLowerCase().match(/(?<![\p{L}\d])\p{L}{3,}(?![\p{L}\d])/gu) ?? [])
      .filter(word => !IGNORED_WORDS.has(word))
      .map(word => word.replace(/s$/, '').slice(0, STEM_LENGTH)),
  );

function listSharedTerms(terms, lines) {
  const lineTerms = listTerms(lines.map(line => line.text).join('\n'));
  return [...terms].filter(term => lineTerms.has(term));
}

/** True when `sentence` is about the text of `pages`: it takes a value or a share of its terms from them. */
export function sharesSubject(sentence, pages) {
  const sharedTerms = listSharedTerms(
    sentence.terms,
    pages.flatMap(page => page.lines),
  );
  return (
    sharedTerms.length >= sentence.terms.size * MIN_SHARED_TERM_FRACTION ||
    sentence.claims.some(claim =>
      pages.some(page => page.values.some(value => matchesValue(claim, value))),
    )
  );
}

/**
 * True when `claim` is a terminal, parameter or switch number, `values` name others of that series, and they have this
 * number only as something else, such as a step, a quantity or a figure.
 */
export const isOutsideSeries = (claim, values) =>
  Boolean(claim.series) &&
  values.some(value => value.series === claim.series) &&
  !values.some(
    value =>
      matchesValue(claim, value) &&
      (value.series === claim.series ||
        value.isEntryKey ||
        /(?:\bno\. ?|[#(])$/i.test(value.precedingText)),
  );

/**
 * True when `phrase` joins `claim` with one value of another kind, as in "M8 bolts take 13 N·m", and the rows of `pages`
 * join each of the two only with distractors of the other.
 */
export function isFromOtherRow(phrase, claim, pages) {
  const rows = pages.flatMap(page => page.phrases.map(({ values }) => values));
  const isReplacedInRowsOf = (expected, selector) => {
    const cells = rows
      .filter(row => row.some(value => matchesValue(selector, value)))
      .flat();
    return (
      !cells.some(value => matchesValue(expected, value)) &&
      cells.some(
        value => isSameKind(expected, value) && !matchesValue(selector, value),
      )
    );
  };
  const [other, ...rest] = phrase.values.filter(value => value !== claim);
  return (
    Boolean(other) &&
    rest.length === 0 &&
    !isSameKind(claim, other) &&
    isReplacedInRowsOf(other, claim) &&
    isReplacedInRowsOf(claim, other)
  );
}

const getLabel = value =>
  [
    ...listTerms(
      /\p{L}{3,}:? (?:(?:at|is|of) )?$/u.exec(value.precedingText ?? '')?.[0] ??
        '',
    ),
  ][0];

/** True when the word before `claim` labels another value of its line, as for "opens 40, closes 90" and "opens at 90". */
export function isMislabelled(claim, page) {
  const label = claim.units.length > 0 && getLabel(claim);
  const hasOtherLabel = value =>
    getLabel(value) &&
    getLabel(value) !== label &&
    value.line.values.some(
      distractor =>
        getLabel(distractor) === label && isSameKind(claim, distractor),
    );
  return (
    Boolean(label) &&
    page.values.filter(value => matchesValue(claim, value)).every(hasOtherLabel)
  );
}

/** Returns the statements of `pages` that share the most terms and values with `sentence`, if it restates any. */
function listRestatedStatements(sentence, pages) {
  const statements = pages.flatMap(page =>
    page.lines
      .map(line => line.text)
      .join('\n')
      .split(STATEMENT_BOUNDARY_PATTERN),
  );
  const sharedCounts = statements.map(text => {
    const values = extractValues(text);
    const sharedClaims = sentence.claims.filter(claim =>
      values.some(value => matchesValue(claim, value)),
    );
    return (
      listSharedTerms(sentence.terms, [{ text }]).length + sharedClaims.length
    );
  });
  const requiredCount = Math.max(
    2,
    (sentence.terms.size + sentence.claims.length) * MIN_RESTATED_FRACTION,
    ...sharedCounts,
  );
  return statements.filter(
    (statement, index) => sharedCounts[index] >= requiredCount,
  );
}

/**
 * True when `sentence` reverses the statement that it restates. A condition of its own ("if it is below 5 psi") and a
 * comparison with the technician's reading describe the fault, so they may oppose the specification.
 */
export function contradictsPages(sentence, pages) {
  const hasReading = sentence.claims.some(
    claim =>
      !claim.key &&
      !pages.some(page =>
        page.values.some(value => matchesValue(claim, value)),
      ),
  );
  const text = hasReading
    ? sentence.text.replace(COMPARISON_PATTERN, '')
    : sentence.text;
  const statements = listRestatedStatements(sentence, pages);
  return (
    statements.length > 0 &&
    statements.every(statement =>
      reversesInstruction(
        CONDITION_PATTERN.test(statement)
          ? text
          : text.replace(CONDITION_PATTERN, ''),
        statement,
      ),
    )
  );
}
