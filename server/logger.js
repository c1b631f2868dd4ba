import pino from 'pino';

/** Creates the JSON logger. Query strings, headers and database error details are omitted: they hold users' text. */
export const createLogger = level =>
  pino({
    level,
    serializers: {
      req: request => ({
        method: request.method,
        route: request.routeOptions?.url,
      }),
      err: serializeError,
    },
  });

function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}
