import { createJob } from '../support/recordFactories.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  test,
} from './fixtures.js';
import { inspectScreen } from './inspectScreen.js';
import { createJobInApp } from './jobSteps.js';

const getBanner = page =>
  page.getByRole('button', { name: /Offline|could not be sent/ });

async function editNotes(page, notes) {
  await getButton(page, 'Edit job').click();
  await getField(page, 'Notes').fill(notes);
  await getButton(page, 'Save job').click();
  await expect(getButton(page, 'Edit job')).toBeVisible();
}

test('treats a captive portal as offline and lets the user discard a change', async ({
  page,
  tablet,
  backend,
}) => {
  await createJob(backend.technician, { notes: 'Original notes' });
  await tablet.signIn();
  await tablet.openJob();
  await tablet.setNetwork('captivePortal');
  await editNotes(page, 'Edited notes');
  await expect(getBanner(page)).toContainText('Offline · 1 change pending');

  await getBanner(page).click();
  await expect(getVisibleText(page, 'Waiting for a connection')).toBeVisible();
  await inspectScreen(page, 'pending-changes');
  await getButton(page, 'Discard').click();
  await getButton(
    page.getByRole('dialog', { name: 'Discard this change?' }),
    'Discard',
  ).click();
  await getButton(page, 'Close').click();
  await expect(getVisibleText(page, 'Original notes')).toBeVisible();
});

test('offers to restore unsent work on a job that was deleted elsewhere', async ({
  page,
  tablet,
  backend,
}) => {
  const job = await createJob(backend.technician);
  await tablet.signIn();
  await tablet.openJob();
  await tablet.setNetwork('offline');
  await editNotes(page, 'Replaced the belt');
  await backend.technician.delete(`/jobs/${job.id}`);
  await tablet.setNetwork('online');

  await page
    .getByRole('button', { name: '1 change could not be sent' })
    .click();
  await expect(getButton(page, 'Restore as new job')).toBeVisible();
  await inspectScreen(page, 'restore-job');
  await getButton(page, 'Restore as new job').click();
  await expect(getVisibleText(page, 'Replaced the belt')).toBeVisible();
  await expect
    .poll(async () =>
      (await backend.technician.get('/jobs')).items.map(item => item.notes),
    )
    .toEqual(['Replaced the belt']);
});

test('keeps unsent work through a 401 and hides it from the next user', async ({
  page,
  tablet,
  backend,
}) => {
  await tablet.signIn();
  await tablet.setNetwork('offline');
  await createJobInApp(page, 'Lakeside Diner', 'RTU-2');
  const { token } = await page.evaluate(() =>
    JSON.parse(localStorage.getItem('keychain')),
  );
  await backend.services.sessions.revokeToken(token);
  await tablet.setNetwork('online');

  await getButton(page, 'tech2@example.com').click();
  await expect(getVisibleText(page, 'No jobs yet')).toBeVisible();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  expect((await backend.otherTechnician.get('/jobs')).items).toEqual([]);

  await getButton(page, 'tech@example.com').click();
  await expect(page.getByTestId('job-card')).toContainText('Lakeside Diner');
  await expect
    .poll(async () => (await backend.technician.get('/jobs')).items.length)
    .toBe(1);
});

test('starts and saves without waiting for a stalled connection', async ({
  page,
  tablet,
  backend,
}) => {
  await tablet.signIn();
  await tablet.setNetwork('stalled');
  await tablet.startApp();
  await createJobInApp(page, 'Lakeside Diner', 'RTU-2');
  await expect(getVisibleText(page, 'Pending', { exact: true })).toBeVisible();
  await tablet.setNetwork('online');
  await expect(getVisibleText(page, 'Pending', { exact: true })).toBeHidden();
  expect((await backend.technician.get('/jobs')).items).toHaveLength(1);
});
