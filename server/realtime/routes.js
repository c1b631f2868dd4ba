import websocket from '@fastify/websocket';
import { LIMITS } from '@sightglass/domain/limits';
import { createSileroPool } from './audio/sileroPool.js';
import { openLiveChannel } from './live/liveChannel.js';
import { AUTHENTICATION_TIMEOUT_MS, serveSocket } from './serveSocket.js';
import { openVoiceChannel } from './voiceChannel.js';

const CHANNELS = [
  {
    channel: 'voice',
    openChannel: openVoiceChannel,
    summary: 'WebSocket: a spoken conversation about a job',
  },
  {
    channel: 'live',
    openChannel: openLiveChannel,
    summary: 'WebSocket: guidance on live camera frames',
  },
];

export default async function registerRealtimeRoutes(app, services) {
  const silero = createSileroPool();
  app.addHook('onClose', silero.close);
  await app.register(websocket, {
    options: { maxPayload: LIMITS.socketMessageBytes },
    // ws has already closed the socket with the code that names the protocol error.
    errorHandler: (error, socket, request) =>
      request.log.info({ err: error }, 'WebSocket protocol error'),
  });
  // Node.js applies no timeout after an upgrade request. ws clears this one from the sockets that it accepts.
  app.server.prependListener('upgrade', (request, socket) =>
    socket.setTimeout(AUTHENTICATION_TIMEOUT_MS, () => socket.destroy()),
  );

  for (const { summary, ...definition } of CHANNELS) {
    app.get(
      `/ai/${definition.channel}`,
      // The token arrives in the first message, because URLs are logged.
      { websocket: true, config: { access: 'public' }, schema: { summary } },
      (socket, request) =>
        serveSocket(socket, request, {
          ...definition,
          services: { ...services, silero },
          enforceRateLimit: app.enforceAiRateLimit,
        }),
    );
  }
}
