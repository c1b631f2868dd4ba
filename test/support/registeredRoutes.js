import { startTestBackend } from './testBackend.js';

/** Resolves the product's routes as `{name, method, url, access, schema, isWebSocket}`. `name` is "METHOD URL". */
export async function listRegisteredRoutes() {
  const routeOptions = [];
  const backend = await startTestBackend({
    isInMemory: true,
    configureApp: app =>
      app.addHook('onRoute', options => routeOptions.push({ ...options })),
  });
  await backend.close();
  return routeOptions
    .filter(({ url }) => !url.startsWith('/dev/'))
    .flatMap(({ method: methods, url, config, schema = {}, websocket }) =>
      [methods].flat().map(method => ({
        name: `${method} ${url}`,
        method,
        url,
        access: config?.access,
        schema,
        isWebSocket: Boolean(websocket),
      })),
    )
    .filter(({ method }) => method !== 'HEAD');
}
