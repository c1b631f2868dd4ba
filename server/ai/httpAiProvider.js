import { createChatClient } from './chatClient.js';
import { createModelClient } from './modelClient.js';
import { createAnswerOperations } from './operations/answerOperations.js';
import { createAudioOperations } from './operations/audioOperations.js';
import { createPartOperations } from './operations/partOperations.js';
import { createRepairOperations } from './operations/repairOperations.js';
import { createSearchOperations } from './operations/searchOperations.js';
import { createStatusOperations } from './operations/statusOperations.js';

/**
 * The AI provider for OpenAI-compatible model servers. An operation rejects with `signal.reason` when its caller cancels
 * it, and with the coded "assistant unavailable" error for every other failure.
 *
 * @param {object} config from `readAiConfig`
 */
export function createHttpAiProvider(config) {
  const modelClient = createModelClient(config);
  const clients = {
    config,
    modelClient,
    chatClient: createChatClient(modelClient),
  };
  const operations = {
    ...createAnswerOperations(clients),
    ...createRepairOperations(clients),
    ...createPartOperations(clients),
    ...createSearchOperations(clients),
    ...createAudioOperations(clients),
  };
  return {
    models: Object.fromEntries(
      Object.entries(config.roles).map(([role, settings]) => [
        role,
        settings?.model ?? null,
      ]),
    ),
    contextTokens: config.contextTokens,
    minRerankScore: config.minRerankScore,
    ...operations,
    ...createStatusOperations(clients, operations),
  };
}
