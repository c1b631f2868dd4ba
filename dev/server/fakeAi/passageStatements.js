const createWordPattern = (words, format) =>
  new RegExp(format(`(?:${words.trim().split(/\s+/).join('|')})`), 'i');

const VERBS = `add adjust apply check clean close confirm connect correct cycle disconnect discharge dismantle ensure
  extend find fit flush increase inspect install label lock lubricate make measure monitor mount move open pour reconnect
  recover reduce refill refit remove repair replace reset restore rinse set shut switch test tighten turn verify wait`;
const PROSE_WORDS = 'the an is are be has must should that if by with see';
const LINK_WORDS = `${PROSE_WORDS} a and or to of for in on at from`;

const INSTRUCTION_PATTERN = createWordPattern(
  VERBS,
  verb => `^(?:if [^,]+, )?${verb} `,
);
const PROSE_PATTERN = createWordPattern(PROSE_WORDS, word => `\\b${word}\\b`);
const OPEN_END_PATTERN = createWordPattern(
  LINK_WORDS,
  word => `(?:,|(?:^|\\D )${word})$`,
);
const SENTENCE_START_PATTERN = createWordPattern(
  `${VERBS} the an if with no when`,
  word => `^${word} `,
);

export const FAULT_CODE_PATTERN = /^(?:[A-Z]{1,2}\d{1,3} [A-Z\d]|\d+ [Ff]lash)/;
const LIST_MARKER_PATTERN = /^(?:\(?\d{1,2}[.)]|[a-z]\)|[•▪●-])\s+/;
const TABLE_HEADER_PATTERN =
  /^\p{Lu}[^\d\n]{2,50} (?:[Rr]emedy|Action|Solution|Description|Value|Task|Qty)$/mu;
// A sentence end, a bullet or a circled footnote number.
const STATEMENT_BOUNDARY_PATTERN =
  /(?<=[.!?])(?<!\b(?:Fig|No|\d in)\.|\. \d\.)\s+(?=\p{Lu}|\d\. )|(?<=\d in\.) (?=\p{Lu}\p{Ll})|\s*[•▪●➀-➉①-⑩]\s*/u;
const TITLE_CASE_PATTERN = /^[\p{Lu}\d][\w/-]*(?: \p{Lu}[\w/-]*)*$/u;
const CELL_START_PATTERN = /(?<=\p{Ll}) (?=\p{Lu}[\p{Ll}-]+ [\p{Ll}\d])/gu;

// Title case marks a name, such as that of a switch.
const isInstruction = text =>
  INSTRUCTION_PATTERN.test(text) && !TITLE_CASE_PATTERN.test(text);

const isProse = text => PROSE_PATTERN.test(text) || isInstruction(text);

/** Returns the excerpt's lines below its section title, without table headers or hyphenation. */
function listBodyLines({ excerpt, text, sectionTitle }) {
  const lines = excerpt
    .replace(/(\p{L}+)-\n(\p{Ll}+)/gu, (_, start, end) =>
      text.includes(`${start}-${end}`) ? `${start}-${end}` : start + end,
    )
    .split('\n');
  const titleIndex = lines.findIndex((line, index) =>
    [line, `${lines[index - 1]} ${line}`].includes(sectionTitle),
  );
  const hasQuantityColumn = / Qty$/m.test(text);
  return lines
    .slice(FAULT_CODE_PATTERN.test(sectionTitle) ? 0 : titleIndex + 1)
    .filter(line => !TABLE_HEADER_PATTERN.test(line))
    .map(line => (hasQuantityColumn ? line.replace(/ \d+$/, '') : line));
}

/** Joins wrapped lines into paragraphs, list items and table rows. */
function joinWrappedLines(lines) {
  const blocks = [];
  for (const line of lines) {
    const openSentence =
      blocks
        .at(-1)
        ?.split(/[.!?:](?: |$)/)
        .at(-1) ?? '';
    const isContinuation =
      blocks.length > 0 &&
      !LIST_MARKER_PATTERN.test(line) &&
      !FAULT_CODE_PATTERN.test(line) &&
      (/^[\p{Ll}([]/u.test(line) ||
        [openSentence, line].every(text => TITLE_CASE_PATTERN.test(text)) ||
        isProse(openSentence) ||
        OPEN_END_PATTERN.test(openSentence));
    blocks.push(isContinuation ? `${blocks.pop()} ${line}` : line);
  }
  return blocks;
}

/** Splits off the leading cells of a table row, which only a capital letter separates from the next cell. */
function splitCells(text, isTable) {
  const boundary = [...text.matchAll(CELL_START_PATTERN)].find(
    ({ index }) =>
      !OPEN_END_PATTERN.test(text.slice(0, index)) &&
      (SENTENCE_START_PATTERN.test(text.slice(index + 1)) ||
        ((isTable || FAULT_CODE_PATTERN.test(text)) &&
          !isProse(text.slice(0, index)))),
  );
  return boundary && !isInstruction(text)
    ? [
        text.slice(0, boundary.index),
        ...splitCells(text.slice(boundary.index + 1), isTable),
      ]
    : [text];
}

function classifyStatement(text) {
  if (isInstruction(text)) {
    return 'instruction';
  }
  if (
    !isProse(text) &&
    /\p{Ll} \d.{0,18}$|^\w+-\w*\d|^\w+-\w+-\d/u.test(text)
  ) {
    return / for \d/.test(text) ? 'sentence' : 'value';
  }
  return /[.!?]$/.test(text) ? 'sentence' : 'label';
}

/**
 * Splits the highlighted excerpt of `passage` into single-line statements without list markers or final punctuation.
 *
 * @returns {{text: string, kind: 'label' | 'value' | 'sentence' | 'instruction', startsBlock: boolean}[]}
 */
export function listStatements(passage) {
  const isTable = TABLE_HEADER_PATTERN.test(passage.text);
  return joinWrappedLines(listBodyLines(passage)).flatMap(block => {
    const [first, ...rest] = block
      .replace(LIST_MARKER_PATTERN, '')
      .split(STATEMENT_BOUNDARY_PATTERN)
      .map(text => text.replace(LIST_MARKER_PATTERN, ''));
    return [...splitCells(first, isTable), ...rest]
      .map((text, index) => ({
        text: text.replace(/\[(\d+)\]/g, '($1)').replace(/[.:;,]+$/, ''),
        kind: classifyStatement(text),
        startsBlock: index === 0 && !LIST_MARKER_PATTERN.test(block),
      }))
      .filter(({ text }) => /^[^\p{Ll}].* /u.test(text));
  });
}
