import rateLimit from '@fastify/rate-limit';
import { CodedError } from '@sightglass/domain/errors';
import { LIMITS } from '@sightglass/domain/limits';

/** Returns a store class for @fastify/rate-limit whose counters all API processes share. */
const createSharedStore = rateLimits =>
  class SharedStore {
    incr(key, callback, windowMs) {
      rateLimits
        .countRequest(key, windowMs)
        .then(
          ({ requestCount, remainingMs }) =>
            callback(null, { current: requestCount, ttl: remainingMs }),
          callback,
        );
    }

    child() {
      return this;
    }
  };

async function enforceLimit(checkLimit, request, reply) {
  const limit = await checkLimit(request);
  if (limit.isExceeded) {
    reply?.header('retry-after', limit.ttlInSeconds);
    throw new CodedError(
      429,
      'rate_limited',
      `The limit is ${limit.max} requests a minute. Try again in ${limit.ttlInSeconds} seconds.`,
    );
  }
}

/**
 * Limits public POST routes per address, and routes that declare `config.usesAi` per user.
 * A socket, whose user is known only after its first message, calls `app.enforceAiRateLimit(request)`.
 */
export async function registerRateLimits(app, { repositories }) {
  await app.register(rateLimit, {
    global: false,
    timeWindow: 60_000,
    store: createSharedStore(repositories.rateLimits),
  });
  const checkPublicLimit = app.createRateLimit({
    max: LIMITS.publicRequestsPerMinute,
  });
  const checkAiLimit = app.createRateLimit({
    max: LIMITS.aiRequestsPerMinute,
    keyGenerator: request => `user:${request.user.id}`,
  });

  app.decorate('enforceAiRateLimit', request =>
    enforceLimit(checkAiLimit, request),
  );
  app.addHook('preParsing', async (request, reply) => {
    const { usesAi, access } = request.routeOptions.config;
    if (usesAi) {
      await enforceLimit(checkAiLimit, request, reply);
    } else if (access === 'public' && request.method === 'POST') {
      await enforceLimit(checkPublicLimit, request, reply);
    }
  });
}
