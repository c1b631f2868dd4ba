import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const { version } = createRequire(import.meta.url)('../package.json');

const RESPONSE_SCHEMAS = {
  '2xx': z.unknown().describe('Success'),
  default: z
    .object({ error: z.object({ code: z.string(), message: z.string() }) })
    .describe('Error'),
};

/** Adds what a route declares outside its schema: its access rule and the error format. */
function describeRoute(input) {
  const { access } = input.route.config ?? {};
  return jsonSchemaTransform({
    ...input,
    schema: {
      tags: [input.url.split('/')[1], ...(access === 'admin' ? ['admin'] : [])],
      security: access === 'public' ? [] : [{ bearerToken: [] }],
      response: RESPONSE_SCHEMAS,
      ...input.schema,
    },
  });
}

/** Serves an OpenAPI document generated from the schemas of the routes that are registered afterwards. */
export async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sightglass API', version },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: describeRoute,
  });
  app.get(
    '/openapi.json',
    { schema: { summary: 'Get the OpenAPI document of this API' } },
    async () => app.swagger(),
  );
}
