import fs from 'node:fs/promises';
import { buildUploadForm } from '../apiClient.js';

/** Imports two fictional suppliers' prices into an empty catalog. They cover most parts of the Acme RT-48 manual. */
export async function seedCatalog(adminClient) {
  const { items } = await adminClient.get('/catalog/suppliers');
  if (items.length === 0) {
    const content = await fs.readFile(
      new URL('priceList.csv', import.meta.url),
    );
    await adminClient.post(
      '/catalog/import',
      buildUploadForm({}, content, 'priceList.csv'),
    );
  }
}
