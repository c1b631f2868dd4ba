import { system } from '../doubles/systemServices.js';
import { adapters, getPage, selectDriver } from '../support/adapterContract.js';

const driver = selectDriver({
  native: { observeLocks() {}, isScreenKeptOn: () => system.isScreenKeptOn },
  browser: {
    async observeLocks() {
      await getPage().context().grantPermissions(['screen-wake-lock']);
      await getPage().evaluate(`{
        const requestLock = navigator.wakeLock.request.bind(navigator.wakeLock);
        window.locks = [];
        navigator.wakeLock.request = type => locks[locks.push(requestLock(type)) - 1];
        null;
      }`);
    },
    isScreenKeptOn: () =>
      getPage().evaluate(
        'Promise.all(locks).then(sentinels => sentinels.some(sentinel => !sentinel.released))',
      ),
  },
});

test('keeps the screen on until the last lock is released', async () => {
  await driver.observeLocks();
  const releaseFirst = await adapters.keepAwake.acquireLock();
  const releaseSecond = await adapters.keepAwake.acquireLock();
  await releaseFirst();
  expect(await driver.isScreenKeptOn()).toBe(true);
  await releaseSecond();
  expect(await driver.isScreenKeptOn()).toBe(false);
});
