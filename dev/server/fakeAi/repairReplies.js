import { draftFinding } from '@sightglass/domain/findingDraft';
import { findBestQuoteIndex, isWarning, listQuotes } from './passageQuotes.js';

const MAX_STEP_COUNT = 10;
const MAX_QUOTED_STEP_COUNT = 4;

const NAMEPLATE = {
  manufacturer: 'Acme',
  model: 'RT-48C',
  serial: 'A2311-48276',
  voltage: '208/230 V',
  phase: '1',
  refrigerant: 'R-410A',
  charge: '7 lb 8 oz',
};

const buildItems = (texts, passage = null) =>
  texts.map(text => ({ text, passage }));

const UNGROUNDED_PLAN = {
  warnings: buildItems([
    'Wear safety glasses and gloves. Parts can be hot or sharp.',
  ]),
  tools: ['Multimeter', 'Lockout kit', 'Insulated hand tools'],
  steps: buildItems([
    'Shut the unit down and lock out its supply.',
    'Inspect the suspect part, its wiring and its connections.',
    'Test the part against the rating on its label, and replace it if it fails.',
    'Refit all guards and restore the supply.',
    'Run a full cycle and confirm that the fault has cleared.',
  ]),
};

const listNumberedSteps = passage =>
  [
    ...passage.text.matchAll(
      /^\d{1,2}[.)] +((?:.|\n(?!\d{1,2}[.)] |[A-Z]))+\.)$/gm,
    ),
  ].map(match => match[1].replace(/\s+/g, ' '));

const listSentences = passage => listQuotes(passage).map(quote => `${quote}.`);

/** Returns the numbered procedure that best matches `finding`, or else sentences of the first passage. */
function selectProcedure(passages, finding) {
  const procedures = passages.filter(
    passage => passage.warnings && listNumberedSteps(passage).length > 1,
  );
  if (procedures.length > 0) {
    const titles = procedures.map(procedure => procedure.sectionTitle);
    const passage = procedures[findBestQuoteIndex(titles, finding)];
    return {
      passage,
      steps: listNumberedSteps(passage).slice(0, MAX_STEP_COUNT),
    };
  }
  const sentences = listSentences(passages[0]);
  return {
    passage: passages[0],
    steps: sentences
      .slice(findBestQuoteIndex(sentences, finding))
      .slice(0, MAX_QUOTED_STEP_COUNT),
  };
}

function composeGroundedPlan(passages, finding) {
  const { passage, steps } = selectProcedure(passages, finding);
  const warningIndex = passages.findIndex(({ text }) => isWarning(text));
  return {
    warnings:
      warningIndex < 0
        ? []
        : buildItems(
            listSentences(passages[warningIndex]).slice(0, 1),
            warningIndex + 1,
          ),
    tools:
      /^Tools: (.+)\.$/m.exec(passage.text)?.[1].split(', ') ??
      UNGROUNDED_PLAN.tools,
    steps: buildItems(steps, passages.indexOf(passage) + 1),
  };
}

export const createRepairReplies = () => ({
  readNameplate: async () => NAMEPLATE,

  summarizeFinding: async ({ question, reply }) =>
    draftFinding({ text: reply }, question),

  generateRepairPlan: async ({ finding, passages }) =>
    passages.length > 0
      ? composeGroundedPlan(passages, finding)
      : UNGROUNDED_PLAN,
});
