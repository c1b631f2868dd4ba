import { waitUntil } from '../../../dev/waitUntil.js';
import { setIsConnected } from '../doubles/systemServices.js';
import { adapters, getPage, selectDriver } from '../support/adapterContract.js';

const setConnection = selectDriver({
  native: setIsConnected,
  browser: isConnected => getPage().context().setOffline(!isConnected),
});

test('reports each network change until unsubscribed', async () => {
  const states = [];
  const removedListener = jest.fn();
  const unsubscribe = await adapters.connectivity.subscribe(removedListener);
  await unsubscribe();
  await adapters.connectivity.subscribe(state => states.push(state));
  for (const isConnected of [false, true]) {
    await setConnection(isConnected);
    await waitUntil(() => states.at(-1) === isConnected);
  }
  expect(removedListener).not.toHaveBeenCalledWith(false);
});
