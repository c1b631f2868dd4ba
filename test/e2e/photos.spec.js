import { createEstimate } from '../support/estimateFactories.js';
import { createPhoto } from '../support/photoFactories.js';
import { createJob } from '../support/recordFactories.js';
import {
  expect,
  expectText,
  getButton,
  getVisibleText,
  pressButtons,
  test,
} from './fixtures.js';
import { inspectScreen } from './inspectScreen.js';
import { openJobTab } from './jobSteps.js';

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
  await openJobTab(tablet, 'Photos');
  await inspectScreen(page, 'photos-empty');
  await tablet.setNetwork('offline');

  await pressButtons(page, 'Take photo', 'Shutter');
  await expectText(page, '1 saved');
  await page.mouse.click(400, 400);
  await page.getByTestId('focus-ring').waitFor();
  await page.getByRole('radio', { name: 'Nameplate' }).click();
  await inspectScreen(page, 'camera');
  await page.getByRole('radio', { name: '2×' }).click();
  await getButton(page, 'Shutter').click();
  await expectText(page, '2 saved');

  await tablet.startApp();
  await openJobTab(tablet, 'Photos');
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
  await openJobTab(secondTablet, 'Photos');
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
  await openJobTab(tablet, 'Photos');
  await expect(getButton(page, 'Take photo')).toBeDisabled();
  await inspectScreen(page, 'photos-denied');
  await getButton(page, 'Open Settings').click();
  await expectText(page, 'site settings');

  await context.grantPermissions(['camera']);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  const { mediaStore } = backend.services;
  const { write } = mediaStore;
  mediaStore.write = () =>
    Promise.reject(Object.assign(new Error('disk full'), { code: 'ENOSPC' }));
  await pressButtons(page, 'Take photo', 'Shutter', 'Done');
  await page.getByTestId('photo-tile').filter({ hasText: 'Failed' }).click();
  await expectText(page, 'storage is full');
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
  await openJobTab(tablet, 'Photos');
  await pressButtons(page, 'Take photo', 'Shutter', 'Done');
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

test('frees the storage of uploaded photos only, and keeps a photo that is on a sent estimate', async ({
  page,
  context,
  tablet,
  backend,
}) => {
  await context.grantPermissions(['camera']);
  const job = await createJob(backend.technician);
  const tiles = page.getByTestId('photo-tile');
  await tablet.signIn();
  await openJobTab(tablet, 'Photos');
  await pressButtons(page, 'Take photo', 'Shutter', 'Done');
  await expect(tiles).toHaveText([/Uploaded/]);
  await tablet.setNetwork('offline');
  await pressButtons(page, 'Take photo', 'Shutter', 'Done');
  await expect(tiles).toHaveText([/Pending/, /Uploaded/]);

  await pressButtons(page, 'Back', 'Settings', 'Remove uploaded photos');
  await expectText(page, /^1 photo .* will stay in your jobs/);
  await pressButtons(page, 'Remove');
  await expectText(page, /KB freed/);
  await expect(getButton(page, 'Remove uploaded photos')).toBeHidden();

  const [uploadedPhoto] = await listServerPhotos(backend, job);
  const { id, number } = await createEstimate(backend.technician, job, {
    photoIds: [uploadedPhoto.id],
  });
  await backend.technician.patch(`/estimates/${id}`, { status: 'sent' });
  await tablet.setNetwork('online');
  await pressButtons(page, 'Jobs');
  await expect(page.getByTestId('job-card')).toContainText('Estimated');
  await openJobTab(tablet, 'Photos');
  await expect(tiles).toHaveText([/Uploaded/, /Uploaded/]);
  await tiles.last().click();
  await expect(getLoadedImages(page.getByTestId('zoom-view'))).toHaveCount(1);
  await pressButtons(page, 'Delete photo');
  await expectText(page, `the customer received it on estimate ${number}`);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
