import rateLimit from '@fastify/rate-limit';
import { CodedError } from '@sightglass/domain/errors';
import { LIMITS } from '@sightglass/domain/limits';

/** Limits public POST routes per address, and routes that declare `config.usesAi` per user. */
export async function registerRateLimits(app) {
  await app.register(rateLimit, { global: false, timeWindow: 60_000 });
  const checkPublicLimit = app.createRateLimit({
    max: LIMITS.publicRequestsPerMinute,
  });
  const checkAiLimit = app.createRateLimit({
    max: LIMITS.aiRequestsPerMinute,
    keyGenerator: request => request.user.id,
  });

  function selectLimit({ method, routeOptions: { config } }) {
    if (config.usesAi) {
      return checkAiLimit;
    }
    return config.access === 'public' && method === 'POST'
      ? checkPublicLimit
      : null;
  }

  app.addHook('preParsing', async (request, reply) => {
    const limit = await selectLimit(request)?.(request);
    if (limit?.isExceeded) {
      reply.header('retry-after', limit.ttlInSeconds);
      throw new CodedError(
        429,
        'rate_limited',
        `The limit is ${limit.max} requests a minute. Try again in ${limit.ttlInSeconds} seconds.`,
      );
    }
  });
}
