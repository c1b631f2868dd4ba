import { registerChatRoute } from './chatRoute.js';

/** Names the cause of a failed probe for the administrator. */
function describeFailure({ cause }) {
  if (cause?.name === 'TimeoutError') {
    return 'The model server did not answer in time.';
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
  const startTime = performance.now();
  try {
    await aiProvider.probeModel(role);
    return {
      ...result,
      status: 'answering',
      latencyMs: Math.round(performance.now() - startTime),
    };
  } catch (error) {
    return { ...result, status: 'failing', reason: describeFailure(error) };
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
      items: await Promise.all(
        Object.entries(aiProvider.models).map(([role, model]) =>
          getRoleStatus(aiProvider, role, model),
        ),
      ),
    }),
  );
}
