import { uploadManual, waitForManual } from '../manualUploads.js';
import { ACME_MANUAL } from './acmeManual/content.js';
import { renderManual } from './acmeManual/renderManual.js';

let renderedManual;

/** Returns the PDF of the fictional Acme RT-48 service manual. Its bytes are the same in every run. */
export const getSeedManualPdf = () =>
  (renderedManual ??= renderManual(ACME_MANUAL));

/** Uploads the Acme RT-48 manual, waits until it is ready and returns it. */
export async function seedManual(adminClient) {
  const { id } = await uploadManual(adminClient, await getSeedManualPdf(), {
    title: ACME_MANUAL.title,
    manufacturer: 'Acme',
    modelPatterns: 'RT-48*',
  });
  return waitForManual(adminClient, id);
}
