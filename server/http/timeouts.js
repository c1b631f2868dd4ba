export const TIMEOUT_OPTIONS = {
  // No bytes in either direction.
  connectionTimeout: 60_000,
  // The whole request: a 200 MB manual takes 28 minutes at 1 Mbit/s.
  requestTimeout: 30 * 60_000,
};

/**
 * An onRequest hook that applies `connectionTimeout` only while a request or its response is in transfer. A catalog
 * import may work for longer; the query and model timeouts bound the handlers.
 */
export async function exemptHandlerFromIdleTimeout(request, reply) {
  reply.raw.on('timeout', socket => {
    if (!request.raw.complete || reply.raw.headersSent) {
      socket.destroy();
    }
  });
}
