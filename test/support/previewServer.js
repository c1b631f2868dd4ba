import path from 'node:path';
import { build, preview } from 'vite';

const configFile = path.join(
  import.meta.dirname,
  '../../dev/preview/vite.config.js',
);

/** Builds the browser preview and serves it on a free port. `overrides` are Vite options. */
export async function startPreviewServer(overrides) {
  await build({ configFile, logLevel: 'error', ...overrides });
  const server = await preview({
    configFile,
    preview: { host: '127.0.0.1', port: 0 },
    ...overrides,
  });
  return {
    url: `http://localhost:${server.httpServer.address().port}`,
    close: () => server.close(),
  };
}
