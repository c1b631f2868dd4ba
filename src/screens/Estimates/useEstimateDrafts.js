import { createInvalidInputError } from '@sightglass/domain/errors';
import { pickContent } from '@sightglass/domain/estimates/content';
import { ESTIMATE_LIMITS } from '@sightglass/domain/estimates/schemas';
import { applyMarkup } from '@sightglass/domain/estimates/totals';
import { LIMITS } from '@sightglass/domain/limits';
import { getPartCost } from '@sightglass/domain/records/parts';
import dayjs from 'dayjs';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { useSettings } from '../../hooks/useSettings.js';
import { createNumberedEstimate } from '../../sync/estimateNumbers.js';
import { buildRow } from './editor/draftForm.js';
import { editForm, moveForm, saveForm } from './editor/formStorage.js';

const VALIDITY_DAYS = 30;

function describePart({ name, mpn }) {
  const suffix = mpn ? ` (${mpn})` : '';
  return `${name.slice(0, ESTIMATE_LIMITS.descriptionLength - suffix.length)}${suffix}`;
}

export const hasPartLine = (estimate, part) =>
  estimate.lines.some(line => line.description === describePart(part));

/** Returns the fields that add `finding` to an estimate whose scope of work is `scope`. */
function describeFinding({ id, summary, probableCause }, scope = '') {
  const paragraphs = scope.includes(summary)
    ? [scope]
    : [scope, summary, probableCause && `Probable cause: ${probableCause}`];
  return {
    findingId: id,
    scope: paragraphs.filter(Boolean).join('\n').slice(0, LIMITS.textLength),
  };
}

/** Starts and extends drafts with the user's rates. Everything works offline. */
export function useEstimateDrafts() {
  const workspace = useWorkspace();
  const { taxRate, currency, partsMarkup } = useSettings().settings;

  const createDraft = (jobId, content) =>
    createNumberedEstimate(workspace, {
      jobId,
      lines: [],
      taxRate,
      currency,
      ...content,
      validUntil: dayjs().add(VALIDITY_DAYS, 'day').format('YYYY-MM-DD'),
    });

  async function extendDraft(estimate, lines, finding) {
    await editForm(workspace, estimate, values => {
      if (values.lines.length + lines.length > LIMITS.estimateLines) {
        throw createInvalidInputError(
          `An estimate has at most ${LIMITS.estimateLines} lines.`,
        );
      }
      return {
        lines: [...values.lines, ...lines.map(line => buildRow(line))],
        ...(finding && describeFinding(finding, values.scope)),
      };
    });
    await saveForm(workspace, estimate.id);
    return estimate;
  }

  return {
    createDraft,

    /** Returns the line of `part` at the customer's price. `unitPrice` is null when the part has no price. */
    buildPartLine: part => ({
      kind: 'part',
      description: describePart(part),
      qty: 1,
      unitPrice: applyMarkup(getPartCost(part), partsMarkup),
    }),

    /** Adds `lines` and any `finding` to the draft `estimate`, or to a new draft. Resolves that draft. */
    addToDraft: ({ jobId, estimate, lines, finding }) =>
      estimate
        ? extendDraft(estimate, lines, finding)
        : createDraft(jobId, {
            lines,
            ...(finding && describeFinding(finding)),
          }),

    async duplicateEstimate(estimate) {
      const duplicate = await createDraft(
        estimate.jobId,
        pickContent(estimate),
      );
      if (estimate.status !== 'draft') {
        await moveForm(workspace, estimate.id, duplicate);
      }
      return duplicate;
    },
  };
}
