import { getButton, getField } from './fixtures.js';

export async function sendQuestion(page, text) {
  await getField(page, 'Question').fill(text);
  await getButton(page, 'Send').click();
}
