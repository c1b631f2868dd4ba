import { draftFinding } from '@sightglass/domain/findingDraft';
import {
  extractWarnings,
  formatWarning,
} from '../../../server/plans/manualWarnings.js';
import { findBestMatch, listQuotes, scoreText } from './passageQuotes.js';

const MAX_STEP_COUNT = 10;
const MIN_TITLE_SCORE = 2;
const GENERAL_WARNING_QUERY =
  'electric shock: isolate and disconnect before servicing';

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

const listTools = passage =>
  /^Tools: (.+)\.$/m.exec(passage.text)?.[1].split(', ');

/** Returns the numbered procedure whose title matches `finding`. One shared word suffices where it lists its tools. */
function findProcedure(passages, finding) {
  const procedures = passages
    .map(passage => ({ passage, steps: listNumberedSteps(passage) }))
    .filter(
      ({ passage, steps }) =>
        steps.length > 1 &&
        scoreText(passage.sectionTitle, finding) >=
          (listTools(passage) ? 1 : MIN_TITLE_SCORE),
    );
  return findBestMatch(
    procedures,
    ({ passage }) => passage.sectionTitle,
    finding,
  );
}

/** Returns the instructions of the table row or paragraph that best matches `finding`. */
function findRemedy(passages, finding) {
  const remedies = passages.flatMap(passage =>
    listQuotes(passage, finding)
      .filter(({ instructions }) => instructions.length > 0)
      .map(({ description, instructions }) => ({
        passage,
        description,
        steps: instructions.map(text => `${text}.`),
      })),
  );
  return findBestMatch(remedies, ({ description }) => description, finding);
}

function composePlan(passages, finding) {
  const sections = passages.filter(passage => passage.warnings);
  const { passage, steps } =
    findProcedure(sections, finding) ?? findRemedy(sections, finding) ?? {};
  if (!passage) {
    return UNGROUNDED_PLAN;
  }
  const warning = findBestMatch(
    passages.flatMap((item, index) =>
      buildItems(extractWarnings(item).map(formatWarning), index + 1),
    ),
    ({ text }) => text,
    GENERAL_WARNING_QUERY,
  );
  return {
    warnings: warning ? [warning] : [],
    tools: listTools(passage) ?? UNGROUNDED_PLAN.tools,
    steps: buildItems(
      steps.slice(0, MAX_STEP_COUNT),
      passages.indexOf(passage) + 1,
    ),
  };
}

export const createRepairReplies = () => ({
  readNameplate: async () => NAMEPLATE,

  summarizeFinding: async ({ question, reply }) =>
    draftFinding({ text: reply }, question),

  generateRepairPlan: async ({ finding, passages }) =>
    composePlan(passages, finding),
});
