import '../doubles/storage.js';
import { adapters } from '../support/adapterContract.js';

test('holds one secret, and reads null without one', async () => {
  const { keychain } = adapters;
  expect(await keychain.readSecret()).toBeNull();
  await keychain.writeSecret('first');
  await keychain.writeSecret('{"name":"Zoë"}');
  expect(await keychain.readSecret()).toBe('{"name":"Zoë"}');
  await keychain.clearSecret();
  await keychain.clearSecret();
  expect(await keychain.readSecret()).toBeNull();
});
