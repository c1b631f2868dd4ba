import { expect, getButton, getField } from './fixtures.js';

/** From Jobs, creates a job and ends on its Job detail. */
export async function createJobInApp(page, customerName, siteLabel) {
  await getButton(page, 'New job').first().click();
  await getField(page, 'Customer name').fill(customerName);
  await getField(page, 'Site label').fill(siteLabel);
  await getButton(page, 'Save job').click();
  await expect(getButton(page, 'Add equipment').first()).toBeVisible();
}

export const selectTab = (page, name) =>
  page.getByRole('tab', { name }).click();

/** From Jobs, opens a tab of the newest job. */
export async function openJobTab(tablet, name) {
  await tablet.openJob();
  await selectTab(tablet.page, name);
}
