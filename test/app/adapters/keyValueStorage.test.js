import '../doubles/storage.js';
import { adapters } from '../support/adapterContract.js';

test('stores, lists and removes strings, and reads null for a missing key', async () => {
  const { keyValueStorage } = adapters;
  await keyValueStorage.setItem('draft', '46 °F');
  await keyValueStorage.setItem('empty', '');
  expect(await keyValueStorage.getItem('draft')).toBe('46 °F');
  expect(await keyValueStorage.getItem('empty')).toBe('');
  await keyValueStorage.removeItem('draft');
  expect(await keyValueStorage.getItem('draft')).toBeNull();
  expect(await keyValueStorage.getAllKeys()).toEqual(['empty']);
});
