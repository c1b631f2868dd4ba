import {
  createConflictError,
  createNotFoundError,
} from '@sightglass/domain/errors';
import { planType } from '@sightglass/domain/records/plans';
import { createRecordService } from '../records/recordService.js';
import { requireRecord } from '../records/recordWrites.js';
import { narrateStep } from './speech/narration.js';

const STEP_OFFSETS = { next: 1, back: -1, repeat: 0 };

const findOpenStep = steps => steps.find(step => !step.done);

/** Reads a repair plan aloud. It ticks steps but never acknowledges the safety warnings: that takes a touch. */
export async function openPlanReader(session, planId, initialOrder) {
  const { services, connection, user, reader, messageFields } = session;
  const planService = createRecordService(
    services.repositories.records,
    planType,
  );

  async function loadSteps() {
    const plan = await requireRecord(reader, planType, planId);
    if (plan.jobId !== messageFields.jobId) {
      throw createNotFoundError(planType.label);
    }
    if (!plan.acknowledgedSafety) {
      throw createConflictError(
        'safety_not_acknowledged',
        'Acknowledge the safety warnings on the repair plan first.',
      );
    }
    return plan.steps;
  }

  const initialSteps = await loadSteps();
  let currentStep =
    initialSteps[initialOrder - 1] ??
    findOpenStep(initialSteps) ??
    initialSteps[0];

  function readStep(turn, steps, step) {
    turn.deliver(() => {
      currentStep = step;
      connection.sendMessage({ type: 'step', order: step.order });
    });
    turn.speakSentences(narrateStep(step, steps.length));
  }

  function completeStep(turn, steps, order) {
    turn.deliver(async () =>
      connection.sendRecord(
        planType,
        await planService.patch(user, planId, {
          steps: [{ order, done: true }],
        }),
      ),
    );
    const skippedStep = findOpenStep(steps.slice(0, order - 1));
    const nextStep = findOpenStep(steps.slice(order));
    if (nextStep) {
      readStep(turn, steps, nextStep);
    } else if (skippedStep) {
      turn.speakSentences(['An earlier step is still open.']);
      readStep(turn, steps, skippedStep);
    } else {
      turn.speakSentences(['All steps are done.']);
    }
  }

  return {
    getStepText: () => currentStep.text,

    async runCommand(turn, command) {
      const steps = await loadSteps();
      if (command === 'done') {
        completeStep(turn, steps, currentStep.order);
        return;
      }
      const step = steps[currentStep.order - 1 + STEP_OFFSETS[command]];
      if (step) {
        readStep(turn, steps, step);
      } else {
        turn.speakSentences([
          `This is the ${command === 'next' ? 'last' : 'first'} step.`,
        ]);
      }
    },
  };
}
