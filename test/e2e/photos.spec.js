import { createPhoto } from '../support/photoFactories.js';
import { createJob } from '../support/recordFactories.js';
import { expect, getButton, getVisibleText, test } from './fixtures.js';
import { inspectScreen } from './inspectScreen.js';

async function openPhotosTab(tablet) {
  await tablet.openJob();
  await tablet.page.getByRole('tab', { name: 'Photos' }).click();
}

const listServerPhotos = async (backend, job) =>
  (await backend.technician.get(`/photos?jobId=${job.id}`)).items;

const getLoadedImages = scope => scope.locator('img[src^="blob:"]');

test('an offline photo survives a restart, uploads by itself and reaches a second tablet', async ({
  page,
  context,
  tablet,
  secondTablet,
  backend,
}) => {
  await context.grantPermissions(['camera', 'geolocation']);
  await context.setGeolocation({ latitude: 41.88, longitude: -87.63 });
  const job = await createJob(backend.technician);
  await tablet.signIn();
  await openPhotosTab(tablet);
  await inspectScreen(page, 'photos-empty');
  await tablet.setNetwork('offline');

  await getButton(page, 'Take photo').click();
  await getButton(page, 'Shutter').click();
  await expect(getVisibleText(page, '1 saved')).toBeVisible();
  await page.mouse.click(400, 400);
  await page.getByTestId('focus-ring').waitFor();
  await page.getByRole('radio', { name: 'Nameplate' }).click();
  await inspectScreen(page, 'camera');
  await page.getByRole('radio', { name: '2×' }).click();
  await getButton(page, 'Shutter').click();
  await expect(getVisibleText(page, '2 saved')).toBeVisible();

  await tablet.startApp();
  await openPhotosTab(tablet);
  const tiles = page.getByTestId('photo-tile');
  await expect(tiles).toHaveText([/Nameplate.*Pending/, /Component.*Pending/]);
  await expect(getLoadedImages(tiles)).toHaveCount(2);
  await inspectScreen(page, 'photos');
  await tablet.setNetwork('online');
  await expect(tiles).toHaveText([/Uploaded/, /Uploaded/]);
  expect(await listServerPhotos(backend, job)).toMatchObject([
    { kind: 'component', lat: 41.88, lng: -87.63, width: 1280 },
    { kind: 'nameplate', width: 640 },
  ]);

  const secondPage = secondTablet.page;
  await secondTablet.signIn();
  await openPhotosTab(secondTablet);
  await secondPage.getByTestId('photo-tile').first().click();
  await getButton(secondPage, 'Next photo').click();
  await expect(
    getLoadedImages(secondPage.getByTestId('zoom-view')),
  ).toHaveCount(1);
  await inspectScreen(secondPage, 'photo-viewer');
  await getButton(secondPage, 'Delete photo').click();
  await getButton(secondPage, 'Delete').click();
  await expect.poll(() => listServerPhotos(backend, job)).toHaveLength(1);
  await tablet.setNetwork('online');
  await expect(tiles).toHaveText([/Nameplate/]);
});

test('a denied camera recovers on return, and a failed upload is kept and retried', async ({
  page,
  context,
  tablet,
  backend,
}) => {
  await context.grantPermissions([]);
  const job = await createJob(backend.technician);
  await tablet.signIn();
  await openPhotosTab(tablet);
  await expect(getButton(page, 'Take photo')).toBeDisabled();
  await inspectScreen(page, 'photos-denied');
  await getButton(page, 'Open Settings').click();
  await expect(getVisibleText(page, 'site settings')).toBeVisible();

  await context.grantPermissions(['camera']);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  const { mediaStore } = backend.services;
  const { write } = mediaStore;
  mediaStore.write = () =>
    Promise.reject(Object.assign(new Error('disk full'), { code: 'ENOSPC' }));
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Done').click();
  await page.getByTestId('photo-tile').filter({ hasText: 'Failed' }).click();
  await expect(getVisibleText(page, 'storage is full')).toBeVisible();
  await inspectScreen(page, 'photo-failed');
  await getButton(page, 'Retry').click();
  mediaStore.write = write;
  await tablet.setNetwork('online');
  await expect
    .poll(() => listServerPhotos(backend, job))
    .toMatchObject([{ lat: null, lng: null }]);
});

test('a photo does not wait for a position, and the grid reaches the oldest photo', async ({
  page,
  context,
  tablet,
  backend,
}) => {
  await context.grantPermissions(['camera', 'geolocation']);
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = onPosition => {
      window.reportPosition = onPosition;
    };
  });
  const job = await createJob(backend.technician);
  await createPhoto(backend.technician, job, { kind: 'live_snapshot' });
  await Promise.all(
    Array.from({ length: 30 }, () => createPhoto(backend.technician, job)),
  );
  await tablet.signIn();
  await openPhotosTab(tablet);
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Done').click();
  await expect.poll(() => listServerPhotos(backend, job)).toHaveLength(32);
  await page.evaluate(() =>
    window.reportPosition({ coords: { latitude: 1.5, longitude: 2.5 } }),
  );
  await expect
    .poll(async () => (await listServerPhotos(backend, job)).at(-1).lat)
    .toBe(1.5);

  await page.getByTestId('photo-tile').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getVisibleText(page, 'Live snapshot')).toBeVisible({
      timeout: 200,
    });
  }).toPass();
});
