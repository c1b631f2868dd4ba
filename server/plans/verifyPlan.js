import { createAssistantUnavailableError } from '@sightglass/domain/errors';
import { buildCitation, removeMarkers } from '../assistant/citations.js';
import { normalizeNotation } from '../assistant/valueCheck/normalizeNotation.js';
import { findSupport } from './findSupport.js';
import { extractWarnings, formatWarning } from './manualWarnings.js';
import { LIST_MARKER_PATTERN } from './passageLines.js';
import { reversesInstruction } from '../assistant/valueCheck/reversesInstruction.js';

const ISOLATION_PATTERN =
  /\b(?:lock ?out|disconnect|isolat|unplug|(?:turn|switch|shut)(?:ed)? off)/i;

// Added unless one of the manual's warnings in the plan matches ISOLATION_PATTERN.
const ISOLATION_WARNING = {
  text: 'Isolate and lock out power, gas and pressure before you open the unit, and confirm that no stored energy remains. Restore power only for a step that needs it.',
  manualRef: null,
};

const VALUE_PLACEHOLDER = '[look up this value]';
const PLACEHOLDER_RANGE_PATTERN =
  /(\[look up this value\])(?:\s*(?:to|and|x|[-/])?\s*\1)+/g;

const MAX_QUOTE_LENGTH = 500;
const MAX_SECTION_WARNINGS = 5;
// A shorter cycle can be the procedure itself, such as evacuating, purging and evacuating again.
const MIN_LOOP_STEP_COUNT = 4;

const escapePattern = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

const maskValues = (text, values) =>
  values
    .toSorted((left, right) => right.length - left.length)
    .reduce(
      (masked, value) =>
        masked.replace(
          new RegExp(`(?<!\\d[.,]?)${escapePattern(value)}(?![.,]?\\d)`, 'g'),
          VALUE_PLACEHOLDER,
        ),
      values.length > 0 ? normalizeNotation(text) : text,
    )
    .replace(PLACEHOLDER_RANGE_PATTERN, '$1');

const removeDuplicates = (items, getText) =>
  items.filter(
    (item, index) =>
      index ===
      items.findIndex(
        other => getText(other).toLowerCase() === getText(item).toLowerCase(),
      ),
  );

/** Returns the first pass of a plan that the model generated twice or more. Any other repetition is kept. */
function removeGenerationLoop(items) {
  const texts = items.map(item => item.text.toLowerCase());
  const period = texts.findIndex(
    (_, candidate) =>
      candidate >= MIN_LOOP_STEP_COUNT &&
      candidate <= texts.length / 2 &&
      texts.every((text, index) => text === texts[index % candidate]),
  );
  return period === -1 ? items : items.slice(0, period);
}

const quoteWarning = warning => ({
  text: formatWarning(warning),
  manualRef: buildCitation(warning),
});

/**
 * Returns a warning or step as it may be shown. Text that its passage states keeps the reference. Text that alters a
 * value or reverses the instruction is replaced by the manual's sentence.
 * Other text has no reference and no unverified value.
 */
function verifyItem({ text, passage }, valueCheck) {
  const support = passage && findSupport(text, passage);
  if (support) {
    const isFaithful =
      valueCheck.checkText(text, [passage]).isVerified &&
      !reversesInstruction(text, support.quote);
    if (isFaithful || support.quote.length <= MAX_QUOTE_LENGTH) {
      return {
        text: isFaithful ? text : support.quote,
        manualRef: buildCitation(support.passage),
      };
    }
  }
  return {
    text: maskValues(text, valueCheck.checkText(text, []).unverifiedValues),
    manualRef: null,
  };
}

/** A warning of the manual is shown whole and in its own wording, because a paraphrase can omit a precaution. */
function verifyWarning(item, valueCheck) {
  const restated = item.passage
    ? extractWarnings(item.passage).filter(warning =>
        findSupport(item.text, warning),
      )
    : [];
  return restated.length > 0
    ? restated.map(quoteWarning)
    : [verifyItem(item, valueCheck)];
}

/**
 * Gives an item without a reference the passage that it copies, since small models leave every reference null.
 * Text that several pages share gets none: it could bring in the warnings of another procedure.
 */
function addCopiedPassage(item, passages) {
  if (item.passage) {
    return item;
  }
  const sources = passages.filter(
    passage => findSupport(item.text, passage)?.isCopy,
  );
  return sources.every(source => source.page === sources[0].page)
    ? { ...item, passage: sources[0] }
    : item;
}

function verifyTool(tool, passages, valueCheck) {
  const text = removeMarkers(tool);
  const { unverifiedValues } = valueCheck.checkText(text, passages, {
    isCiting: false,
  });
  return maskValues(text, unverifiedValues)
    .replaceAll(VALUE_PLACEHOLDER, '')
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[\s.,-]+|[\s,-]+$/g, '')
    .replace(/^[a-z](?![A-Z])/, letter => letter.toUpperCase());
}

/** Checks a model's plan against the `passages` that it was given. Returns `{warnings, tools, steps}`; `warnings` is never empty. */
export function verifyPlan(output, passages, valueCheck) {
  const resolveItems = items =>
    items
      .map(({ text, passage }) => ({
        text: removeMarkers(text)
          .replaceAll('**', '')
          .trim()
          .replace(LIST_MARKER_PATTERN, ''),
        passage: passages[passage - 1],
      }))
      .filter(item => /\p{L}/u.test(item.text))
      .map(item => addCopiedPassage(item, passages));

  const stepItems = removeGenerationLoop(resolveItems(output.steps));
  if (stepItems.length === 0) {
    throw createAssistantUnavailableError(
      new Error('Model returned a plan without steps'),
    );
  }
  const steps = stepItems.map(item => verifyItem(item, valueCheck));

  // The warnings of each section that a step cites apply whether or not the model repeats them.
  const sectionWarnings = removeDuplicates(
    stepItems.flatMap(
      (item, index) => (steps[index].manualRef && item.passage.warnings) || [],
    ),
    warning => warning.excerpt,
  ).slice(0, MAX_SECTION_WARNINGS);
  const warnings = removeDuplicates(
    [
      ...sectionWarnings.map(quoteWarning),
      ...resolveItems(output.warnings).flatMap(item =>
        verifyWarning(item, valueCheck),
      ),
    ],
    warning => warning.text,
  );

  const manualWarnings = warnings.filter(warning => warning.manualRef);
  const coversIsolation = manualWarnings.some(warning =>
    ISOLATION_PATTERN.test(warning.text),
  );

  return {
    warnings: [
      ...(coversIsolation ? [] : [ISOLATION_WARNING]),
      ...manualWarnings,
      ...warnings.filter(warning => !warning.manualRef),
    ],
    tools: removeDuplicates(
      output.tools
        .map(tool => verifyTool(tool, passages, valueCheck))
        .filter(Boolean),
      String,
    ),
    steps: steps.filter((step, index) => step.text !== steps[index - 1]?.text),
  };
}
