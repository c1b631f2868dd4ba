import { FAULT_CODE_PATTERN, listStatements } from './passageStatements.js';

const STEM_LENGTH = 4;

const listStems = text =>
  (text.toLowerCase().match(/[a-z]{4,}|\w*\d\w*/g) ?? []).map(word =>
    word.slice(0, STEM_LENGTH),
  );

/** Counts the words that `text` shares with `query`. A code counts as three. */
export function scoreText(text, query) {
  const textStems = listStems(text);
  return [...new Set(listStems(query))]
    .filter(stem => textStems.includes(stem))
    .reduce((score, stem) => score + (/\d/.test(stem) ? 3 : 1), 0);
}

/** Returns the first of `items` whose `getText(item)` best matches `query`. */
export function findBestMatch(items, getText, query) {
  const scores = items.map(item => scoreText(getText(item), query));
  return items[scores.indexOf(Math.max(...scores))];
}

const isInstruction = statement => statement.kind === 'instruction';

const hasFaultCode = statement => FAULT_CODE_PATTERN.test(statement.text);

/** A row is a value, a fault code with all its cells, or a description with the instructions that follow it. */
function startsNewRow(statement, row) {
  if (hasFaultCode(statement) || hasFaultCode(row[0])) {
    return hasFaultCode(statement);
  }
  if (isInstruction(statement)) {
    return row[0].kind === 'value';
  }
  return [...row, statement].some(({ kind }) => kind !== 'sentence');
}

function groupRows(statements) {
  const rows = [];
  for (const statement of statements) {
    const row = rows.at(-1);
    if (!row || (statement.startsBlock && startsNewRow(statement, row))) {
      rows.push([]);
    }
    rows.at(-1).push(statement);
  }
  return rows;
}

/** Puts a colon after the part number or name that starts a row of values. */
const formatValueRow = text =>
  text.replace(/^\S*\d\S*(?= \p{Lu})|^\D*\p{Ll}(?= \d)/u, '$&:');

/** Returns the row's labels and its last sentence before the instructions, which is the cause in a fault table. */
function formatLabelledRow(description) {
  const labels = description
    .filter(({ kind }) => kind === 'label')
    .map(({ text }) => text.replace(/^(\p{Lu}\d+) (\d+ \w+)$/u, '$1 ($2)'));
  const sentence = description.findLast(({ kind }) => kind !== 'label');
  return [...labels, sentence?.text].filter(Boolean).join(': ');
}

function quoteRow(row, query) {
  const instructionIndex = row.findIndex(isInstruction);
  const hasInstructions = instructionIndex >= 0;
  const description = hasInstructions ? row.slice(0, instructionIndex) : row;
  const formatters = {
    value: () => formatValueRow(row[0].text),
    label: () => formatLabelledRow(description),
    sentence: () => findBestMatch(description, ({ text }) => text, query).text,
    instruction: () => '',
  };
  return {
    description: formatters[row[0].kind](),
    instructions: row
      .slice(description.length)
      .filter(({ kind }) => kind !== 'label')
      // A sentence that explains an instruction stays with it.
      .reduce(
        (texts, statement) =>
          isInstruction(statement)
            ? [...texts, statement.text]
            : texts.with(-1, `${texts.at(-1)}. ${statement.text}`),
        [],
      ),
  };
}

/**
 * Quotes each table row or paragraph of the highlighted excerpt of `passage`, without final punctuation.
 *
 * @returns {{description: string, instructions: string[]}[]}
 */
export const listQuotes = (passage, query) =>
  groupRows(listStatements(passage))
    .filter(row => row.some(({ kind }) => kind !== 'label'))
    .map(row => quoteRow(row, query));
