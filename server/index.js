import closeWithGrace from 'close-with-grace';
import { createApp } from './app.js';
import { createDependencies } from './dependencies.js';

const dependencies = createDependencies(process.env);
const { config, logger, closeStorage } = dependencies;
const app = createApp(dependencies);
await app.listen({ host: config.host, port: config.port });

closeWithGrace({ logger }, async ({ err }) => {
  logger[err ? 'error' : 'info']({ err }, 'API is stopping');
  await app.close();
  await closeStorage();
});
