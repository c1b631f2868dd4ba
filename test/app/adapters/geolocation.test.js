import { system } from '../doubles/systemServices.js';
import { adapters } from '../support/adapterContract.js';
import { setAccess } from '../support/setAccess.js';

test('resolves the position', async () => {
  await setAccess(true);
  expect(await adapters.geolocation.getPosition({})).toMatchObject({
    coords: system.coordinates,
  });
});

test('rejects without access', async () => {
  await setAccess(false);
  await expect(adapters.geolocation.getPosition({})).rejects.toBeDefined();
});
