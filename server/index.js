import { createApp } from './app.js';
import { runService } from './lifecycle/runService.js';
import { rethrowAsStartupError } from './lifecycle/startup.js';

await runService('API', async dependencies => {
  const { host, port } = dependencies.config;
  const app = createApp(dependencies);
  await app.ready();
  await app
    .listen({
      host,
      port,
      listenTextResolver: address => `API listening at ${address}`,
    })
    .catch(rethrowAsStartupError('Cannot listen on HOST and PORT'));
  return () => app.close();
});
