import { readAiConfig } from '../../server/ai/aiConfig.js';
import { createHttpAiProvider } from '../../server/ai/httpAiProvider.js';

/** A model server without a GPU needs longer than the production timeout. */
export const MODEL_TIMEOUT_MS = 600_000;

/** The production provider for the model servers that the environment names. */
export const createRealModelProvider = () =>
  createHttpAiProvider({
    ...readAiConfig(process.env),
    timeoutMs: MODEL_TIMEOUT_MS,
  });
