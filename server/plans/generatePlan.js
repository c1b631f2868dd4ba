import { buildPlanContent } from '@sightglass/domain/records/plans';
import { PLAN_RESERVED_TOKENS } from '../ai/operations/repairOperations.js';
import { formatNameplate } from '../ai/promptData.js';
import { loadQuestionContext } from '../assistant/questionContext.js';
import { createValueCheck } from '../assistant/valueCheck/valueCheck.js';
import { retrievePlanPassages } from './planPassages.js';
import { verifyPlan } from './verifyPlan.js';

/** Returns the content of a plan for `finding`, and the inputs that it depends on. Stores nothing. */
export async function generatePlan({ aiProvider, retrieval }, reader, finding) {
  const { jobId, equipmentId, summary, probableCause } = finding;
  const { unit, suppliedTexts } = await loadQuestionContext(reader, {
    jobId,
    equipmentId,
  });
  const manualId = unit ? unit.manualId : finding.citations[0]?.manualId;
  const passages = manualId
    ? await retrievePlanPassages(retrieval, {
        manualId,
        finding,
        tokenBudget: aiProvider.contextTokens - PLAN_RESERVED_TOKENS,
      })
    : [];
  const nameplate = formatNameplate(unit);
  const output = await aiProvider.generateRepairPlan({
    finding: [summary, probableCause].filter(Boolean).join('\n'),
    nameplate,
    passages,
  });
  return {
    equipmentId: unit?.id ?? null,
    manualId: manualId ?? null,
    probableCause,
    ...buildPlanContent({
      title: summary,
      ...verifyPlan(
        output,
        passages,
        createValueCheck({ nameplate, suppliedTexts }),
      ),
    }),
  };
}
