import pg from 'pg';
import pino from 'pino';
import { Counter } from 'prom-client';

const loggedErrors = new Counter({
  name: 'sightglass_errors_total',
  help: 'Errors in the log, including those inside answer streams, WebSockets and tasks',
  labelNames: ['code'],
});

/** JSON.parse and PostgreSQL's data exceptions (SQLSTATE class 22) quote their input. */
const mayQuoteInput = error =>
  error instanceof SyntaxError ||
  (error instanceof pg.DatabaseError && error.code.startsWith('22'));

const serializeError = error => ({
  type: error.name,
  code: error.code,
  message: mayQuoteInput(error) ? undefined : error.message,
  stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
  cause: error.cause ? serializeError(error.cause) : undefined,
});

/** Creates the JSON logger. Query strings, headers and database error details are omitted: they hold users' text. */
export const createLogger = level =>
  pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: label => ({ level: label }) },
    serializers: {
      req: request => ({
        method: request.method,
        route: request.routeOptions?.url,
      }),
      err: serializeError,
    },
    hooks: {
      logMethod(parameters, writeLog, levelValue) {
        if (levelValue >= pino.levels.values.error) {
          loggedErrors.inc({ code: parameters[0]?.err?.code ?? 'unknown' });
        }
        writeLog.apply(this, parameters);
      },
    },
  });
