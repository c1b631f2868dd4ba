import { expect, getButton, getField } from './fixtures.js';

export const getVisibleElements = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true });

export const getPageButton = page =>
  page.getByRole('button', { name: /^Page \d+ of \d+/ });

export const expectManualPage = (page, pageNumber) =>
  expect(getPageButton(page)).toContainText(`Page ${pageNumber} of`);

export async function goToManualPage(page, pageNumber) {
  await getPageButton(page).click();
  await getField(page, 'Page').fill(String(pageNumber));
  await getButton(page, `Go to page ${pageNumber}`).click();
  await expectManualPage(page, pageNumber);
}
