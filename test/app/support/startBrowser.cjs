const path = require('node:path');

module.exports = async function startBrowser() {
  const { chromium } = await import('@playwright/test');
  const { getChromiumOptions } = await import('../../../dev/chromium.js');
  const { startPreviewServer } = await import('../../support/previewServer.js');
  const pageServer = await startPreviewServer({
    root: path.join(__dirname, 'adapterPage'),
    build: { outDir: path.join(__dirname, '../../../build/adapter-page') },
  });
  const browserServer = await chromium.launchServer({
    ...getChromiumOptions(),
    host: '127.0.0.1',
  });
  process.env.ADAPTER_PAGE_URL = pageServer.url;
  process.env.BROWSER_ENDPOINT = browserServer.wsEndpoint();
  globalThis.browserServers = [browserServer, pageServer];
};
