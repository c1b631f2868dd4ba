import { VisionCheckError } from '../ai/visionCheck.js';
import { registerChatRoute } from './chatRoute.js';

// Shorter than the app's request timeout, so that one stalled model does not hide the status of the others.
const PROBE_TIMEOUT_MS = 15_000;

/** Names the cause of a failed probe for the administrator. */
function describeFailure({ cause }, signal) {
  if (signal.aborted) {
    return 'The model server did not answer in time.';
  }
  if (cause instanceof VisionCheckError) {
    return 'This model could not read a test picture. Set up one that accepts images.';
  }
  if (cause?.status) {
    return `The model server refused the request (HTTP ${cause.status}).`;
  }
  return cause instanceof TypeError
    ? 'The model server cannot be reached.'
    : 'The model server sent an answer that Sightglass cannot read.';
}

async function getRoleStatus(aiProvider, role, model) {
  const result = {
    role,
    model,
    status: 'not_configured',
    latencyMs: null,
    reason: null,
  };
  if (!model) {
    return result;
  }
  const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
  const startTime = performance.now();
  try {
    await aiProvider.probeModel({ role, signal });
    return {
      ...result,
      status: 'answering',
      latencyMs: Math.round(performance.now() - startTime),
    };
  } catch (error) {
    return {
      ...result,
      status: 'failing',
      reason: describeFailure(error, signal),
    };
  }
}

export default async function registerAssistantRoutes(app, services) {
  const { aiProvider } = services;
  registerChatRoute(app, services);

  app.get(
    '/ai/capabilities',
    {
      schema: {
        summary: 'List the features that the configured model roles allow',
      },
    },
    async () => {
      const { transcription, speech } = aiProvider.models;
      return {
        voice: Boolean(transcription && speech),
        transcription: Boolean(transcription),
        speech: Boolean(speech),
      };
    },
  );

  app.get(
    '/ai/status',
    {
      config: { access: 'admin', usesAi: true },
      schema: { summary: 'Send a test request to the model of each role' },
    },
    async () => ({
      checkedAt: new Date().toISOString(),
      items: await Promise.all(
        Object.entries(aiProvider.models).map(([role, model]) =>
          getRoleStatus(aiProvider, role, model),
        ),
      ),
    }),
  );
}
