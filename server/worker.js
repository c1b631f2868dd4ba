import closeWithGrace from 'close-with-grace';
import { createDependencies } from './dependencies.js';
import { createServices } from './services.js';
import { startWorker } from './tasks/startWorker.js';
import { createTaskList } from './tasks/taskList.js';

const services = createServices(createDependencies(process.env));
const { logger, closeStorage } = services;
const worker = await startWorker(services, createTaskList(services));

closeWithGrace({ logger }, async ({ err }) => {
  logger[err ? 'error' : 'info']({ err }, 'worker is stopping');
  await worker.stop();
  await closeStorage();
});
