import sharp from 'sharp';
import { getSeedManualPdf, seedManual } from '../../dev/seed/seedManual.js';
import { createManualCopy } from '../support/manualFactories.js';
import { createPdf, FILLER_LINES } from '../support/pdfFactories.js';
import { createEquipment, createJob } from '../support/recordFactories.js';
import {
  chooseFile,
  expect,
  expectText,
  getButton,
  getField,
  getVisibleText,
  pressButtons,
  test,
} from './fixtures.js';
import { inspectScreen } from './inspectScreen.js';
import { createJobInApp } from './jobSteps.js';

const NO_MANUAL_TEXT = 'No manual found — answers will not be manual-grounded';

async function choosePdf(page, name, buffer) {
  await chooseFile(page, 'Choose PDF', {
    name,
    buffer,
    mimeType: 'application/pdf',
  });
  await expectText(page, name);
}

test('an admin answers a request with an upload, then edits and archives the manual', async ({
  page,
  tablet,
  backend,
}) => {
  const pdf = Buffer.from(await getSeedManualPdf());
  await backend.technician.post('/manual-requests', {
    manufacturer: 'Acme',
    model: 'RT-48C',
  });
  await tablet.signIn('admin@example.com');
  await getButton(page, 'Manual library').click();
  await expectText(page, 'No manuals yet');
  await page.getByRole('radio', { name: 'Requested 1' }).click();
  await getButton(page, 'Upload its manual').click();
  await expect(getField(page, 'Manufacturer')).toHaveValue('Acme');

  await choosePdf(page, 'notes.pdf', Buffer.from('plain text'));
  await getButton(page, 'Upload').click();
  await expectText(page, /not a PDF/);
  await getField(page, 'Test a model number').fill('rt 48d');
  await expectText(page, 'No pattern matches');
  await getField(page, 'Model patterns').fill('RT-36?, RT-48*');
  await expectText(page, 'Matches RT-48*');
  await inspectScreen(page, 'manual-upload');
  await choosePdf(page, 'RT-48_Service.pdf', pdf);
  await getButton(page, 'Upload').click();
  const cards = page.getByTestId('library-card');
  await expect(cards).toContainText([/RT-48 Service.*RT-36\?, RT-48\*/]);
  await expect(getVisibleText(page, 'Ready', { exact: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Requested 0' })).toBeVisible();

  await getButton(page, 'Upload manual').click();
  await choosePdf(page, 'copy.pdf', pdf);
  await getField(page, 'Manufacturer').fill('Borealis');
  await getField(page, 'Model patterns').fill('B-1');
  await getButton(page, 'Upload').click();
  await expectText(page, 'already in the library as “RT-48 Service”');
  await choosePdf(page, 'truncated.pdf', pdf.subarray(0, 600));
  await getButton(page, 'Upload').click();
  await expect(getVisibleText(page, 'Failed', { exact: true })).toBeVisible();
  const [failedManual] = (await backend.admin.get('/manuals')).items;
  await expect(cards.first()).toContainText(failedManual.failureReason);
  await inspectScreen(page, 'manual-library');
  const [retryResponse] = await Promise.all([
    page.waitForResponse(response => response.request().method() === 'POST'),
    getButton(page, 'Retry').click(),
  ]);
  expect(await retryResponse.json()).toMatchObject({
    id: failedManual.id,
    status: 'queued',
  });

  await getField(page, 'Search manuals').fill('acme rt-48c 230');
  await expect(cards).toHaveCount(1);
  await getButton(page, 'Edit').click();
  await getField(page, 'Title').fill('Rooftop service manual');
  await getButton(page, 'Save manual').click();
  await expect(cards).toContainText(['Rooftop service manual']);
  await pressButtons(page, 'Archive', 'Archive manual');
  await page.getByRole('radio', { name: 'Archived 1' }).click();
  await getButton(page, 'Restore').click();
  await expect(page.getByRole('radio', { name: 'Archived 0' })).toBeVisible();
});

test('an admin cancels an upload, repeats it and learns which page is unreadable', async ({
  page,
  tablet,
  backend,
}) => {
  const drawing = await sharp(
    Buffer.from(
      '<svg width="400" height="400"><circle cx="200" cy="200" r="150"/></svg>',
    ),
  )
    .png()
    .toBuffer();
  const pdf = await createPdf([FILLER_LINES, []], async document =>
    document.getPage(1).drawImage(await document.embedPng(drawing)),
  );
  await tablet.signIn('admin@example.com');
  await pressButtons(page, 'Manual library');
  await getButton(page, 'Upload manual').first().click();
  await choosePdf(page, 'Booklet.pdf', pdf);
  await getField(page, 'Manufacturer').fill('Borealis');
  await getField(page, 'Model patterns').fill('B-1');
  await page.route(
    '**/manuals',
    route => route.request().method() !== 'POST' && route.continue(),
  );
  await pressButtons(page, 'Upload', 'Cancel upload');
  await expectText(page, 'The upload was cancelled.');
  await page.unroute('**/manuals');
  expect((await backend.admin.get('/manuals')).items).toEqual([]);

  await pressButtons(page, 'Upload');
  await expect(page.getByTestId('library-card')).toContainText(
    /Booklet.*Borealis.*1 unreadable page: 2/,
    { timeout: 60_000 },
  );
});

test('a technician confirms a near match, switches manuals and requests one, offline', async ({
  page,
  tablet,
  backend,
}) => {
  const { admin, technician } = backend;
  const serviceManual = await seedManual(admin);
  const otherManual = await createManualCopy(admin, {
    title: 'Economizer supplement',
    manufacturer: 'Borealis',
    modelPatterns: 'EC-*',
  });
  const unit = await createEquipment(technician, await createJob(technician), {
    manufacturer: 'ACME CO., LTD.',
    model: 'RT-4BC',
  });
  await tablet.signIn();
  await tablet.openJob();
  const unitCard = page.getByRole('group', { name: /RT-4BC/ });
  await expect(getButton(unitCard, 'Use this manual')).toBeVisible();
  await tablet.setNetwork('offline');

  await expect(unitCard).toContainText(NO_MANUAL_TEXT);
  await inspectScreen(page, 'unit-near-match');
  await getButton(unitCard, 'Request this manual').click();
  await expect(unitCard).toContainText('Request pending');
  await getButton(unitCard, 'Use this manual').click();
  await getButton(unitCard, 'Choose manual').click();
  await expect(
    page.getByRole('radio', { name: serviceManual.title }),
  ).toBeChecked();
  await page.getByRole('radio', { name: otherManual.title }).click();
  await expect(unitCard).toContainText(otherManual.title);

  await tablet.setNetwork('online');
  await expect(unitCard).toContainText('On this tablet');
  await expect
    .poll(() => technician.get(`/equipment/${unit.id}`))
    .toMatchObject({ manualId: otherManual.id });
  await expect
    .poll(() => admin.get('/manual-requests'))
    .toMatchObject({ items: [{ model: 'RT-4BC' }] });
  await getButton(unitCard, 'Choose manual').click();
  await getButton(page, 'Match automatically').click();
  await expect(unitCard).toContainText('Manual requested');
  await getButton(unitCard, 'Choose manual').click();
  await inspectScreen(page, 'choose-manual');
});

test('keeps a manual for offline search and matching, and frees its storage', async ({
  page,
  tablet,
  backend,
}) => {
  const { title } = await seedManual(backend.admin);
  await tablet.signIn();
  await pressButtons(page, 'Manuals', 'Keep on this tablet');
  await expect(getButton(page, 'Remove download')).toBeVisible();
  await inspectScreen(page, 'manuals');

  await tablet.setNetwork('offline');
  await getField(page, 'Search manuals').fill('chiller');
  await getButton(page, 'Show all manuals').click();
  await getVisibleText(page, title).click();
  await getField(page, 'Search this manual').fill('capacitor');
  await expect(page.getByTestId('manual-search-result').first()).toContainText(
    /capacitor/i,
  );
  await getButton(page, 'Back').click();

  await getButton(page, 'Jobs').click();
  await createJobInApp(page, 'Lakeside Diner', 'RTU-2');
  await getButton(page, 'Add equipment').first().click();
  await getField(page, 'Manufacturer').fill('acme');
  await getField(page, 'Model').fill('RT 48C');
  await getButton(page, 'Confirm').click();
  await expect(page.getByRole('button', { name: title })).toContainText(
    'Matched · On this tablet',
  );
  await tablet.startApp();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Remove manuals').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'storage');
  await pressButtons(page, 'Remove manuals', 'Remove');
  await expectText(page, 'Manuals · 0 KB');
  await getButton(page, 'Manuals').click();
  await expect(getButton(page, 'Keep on this tablet')).toBeVisible();
  await getVisibleText(page, title).click();
  await expectText(page, 'Needs connection');
});
