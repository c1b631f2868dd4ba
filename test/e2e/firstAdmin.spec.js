import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createApiClient } from '../../dev/apiClient.js';
import { waitUntil } from '../../dev/waitUntil.js';
import { inviteAdmin } from '../support/inviteAdmin.js';
import { createTemporaryStorage } from '../support/testBackend.js';
import { addVirtualAuthenticator } from '../support/virtualAuthenticator.js';
import { getDrawerItem, signInWithInvitation } from './accessSteps.js';
import { test as baseTest, expect, expectText } from './fixtures.js';

const test = baseTest.extend({
  /** The production entry point on a migrated database without users. */
  async productionServer({ page }, provide) {
    const storage = await createTemporaryStorage();
    const serverProcess = spawn(process.execPath, ['server/index.js'], {
      cwd: path.join(import.meta.dirname, '../..'),
      env: {
        ...process.env,
        ...storage.environment,
        PORT: '0',
        LOG_LEVEL: 'info',
        PASSKEY_RP_ID: 'localhost',
        PASSKEY_ORIGINS: process.env.PREVIEW_URL,
        // Required settings; this test makes no AI request.
        AI_BASE_URL: process.env.PREVIEW_URL,
        AI_CHAT_MODEL: 'unused',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exitEvent = once(serverProcess, 'exit');
    let logText = '';
    serverProcess.stdout.on('data', chunk => (logText += chunk));
    try {
      const [url] = await waitUntil(() =>
        /http:\/\/127\.0\.0\.1:\d+/.exec(logText),
      );
      // Production sends no CORS headers, so the page reaches it through a reverse proxy on its own origin.
      const proxyUrl = `${process.env.PREVIEW_URL}/api`;
      await page.addInitScript(`window.SIGHTGLASS_SERVER_URL = '${proxyUrl}'`);
      await page.route(`${proxyUrl}/**`, async route =>
        route.fulfill({
          response: await route.fetch({
            url: route.request().url().replace(proxyUrl, url),
          }),
        }),
      );
      await provide({
        url,
        databaseUrl: storage.environment.DATABASE_URL,
        readLog: () => logText,
      });
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    } finally {
      serverProcess.kill();
      await exitEvent;
      await storage.remove();
    }
  },
});

test('on the production entry point, `npm run invite` leads to a signed-in admin', async ({
  page,
  productionServer,
}) => {
  const { status } = await createApiClient(productionServer.url).request(
    'POST',
    '/dev/login',
    { email: 'admin@example.com' },
  );
  expect(status).toBe(404);

  const { email, code } = await inviteAdmin(productionServer.databaseUrl);
  await addVirtualAuthenticator(page);
  await page.goto(process.env.PREVIEW_URL);
  await signInWithInvitation(page, { email, code });
  await getDrawerItem(page, 'Users').click();
  await expect(page.getByTestId('user-card')).toHaveText([
    /owner@example.com.*Active.*Admin/,
  ]);
  await page.getByRole('radio', { name: 'Audit list' }).click();
  await expectText(page, 'The server operator invited owner as admin');

  const { token } = JSON.parse(
    await page.evaluate(() => localStorage.getItem('keychain')),
  );
  for (const secret of [token, code, email]) {
    expect(productionServer.readLog()).not.toContain(secret);
  }
});
