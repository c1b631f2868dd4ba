import {
  estimateTokenCount,
  fitPassages,
  formatPassages,
} from '../ai/promptData.js';

// What transcription leaves of the silence that ends a spoken turn.
const PREFILL_BUDGET_MS = 1000;
const SAMPLE_COUNT = 8;

// A page this far below the best one is 4.5 times less likely to hold the answer.
const MAX_SCORE_GAP = 1.5;

/** Returns the leading `passages` that retrieval scores nearly as high as the best one. */
export const listLikelyPassages = passages =>
  passages.filter(({ score }) => passages[0].score - score <= MAX_SCORE_GAP);

/** Limits the passages of a spoken reply by how fast the chat server has read recent prompts. */
export function createPassageShortlist() {
  let prefillRates = [];
  return {
    /** Records that the first output for a prompt with `passages` took `durationMs`. */
    recordPrefill(passages, durationMs) {
      if (passages.length > 0) {
        prefillRates = [
          estimateTokenCount(formatPassages(passages)) / durationMs,
          ...prefillRates,
        ].slice(0, SAMPLE_COUNT);
      }
    },

    /** Returns the leading `passages` that the server reads within PREFILL_BUDGET_MS, and at least the likely ones. */
    selectPassages(passages) {
      // The lowest rate, because a prompt that the server had cached overstates it.
      const tokensPerMs =
        prefillRates.length > 0 ? Math.min(...prefillRates) : 0;
      return passages.slice(
        0,
        Math.max(
          listLikelyPassages(passages).length,
          fitPassages(passages, tokensPerMs * PREFILL_BUDGET_MS).length,
        ),
      );
    },
  };
}
