import { connectDatabase } from './database/connection.js';
import { createMediaStore } from './media/mediaStore.js';
import { createRepositories } from './repositories.js';
import { createTaskQueue } from './tasks/taskQueue.js';

/** Connects to PostgreSQL and the media directory. */
export function openStorage(config, logger) {
  const database = connectDatabase(config.databaseUrl, logger);
  return {
    repositories: createRepositories(database),
    mediaStore: createMediaStore(config.mediaDirectory),
    taskQueue: createTaskQueue(database),
    closeStorage: () => database.destroy(),
  };
}
