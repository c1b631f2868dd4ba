import { Logger, run } from 'graphile-worker';

/** Runs `taskList` on the PostgreSQL queue. Returns an object whose `stop` waits for the running tasks. */
export const startWorker = ({ config, logger }, taskList) =>
  run({
    connectionString: config.databaseUrl,
    concurrency: 2,
    noHandleSignals: true,
    crontab: '',
    logger: new Logger(
      () => (level, message) =>
        logger[level === 'warning' ? 'warn' : level](message),
    ),
    taskList,
  });
