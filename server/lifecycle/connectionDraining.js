const IDLE_CHECK_INTERVAL_MS = 100;

/** Lets running requests finish for at most `timeoutMs` after `app.close()`, then destroys their connections. */
export function registerConnectionDraining(app, timeoutMs) {
  const { server } = app;
  // server.closeAllConnections() omits WebSockets.
  const sockets = new Set();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  app.addHook('preClose', async () => {
    // server.close() leaves a keep-alive connection open when its request finishes later.
    const idleTimer = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    const deadlineTimer = setTimeout(() => {
      app.log.warn(
        { connectionCount: sockets.size, timeoutMs },
        'shutdown timeout reached; destroying connections',
      );
      sockets.forEach(socket => socket.destroy());
    }, timeoutMs);
    server.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    });
  });
}
