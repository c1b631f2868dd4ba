import { adapters } from '../support/adapterContract.js';
import { setAccess } from '../support/setAccess.js';

const NAMES = ['camera', 'microphone', 'location'];

test.each(NAMES)('%s is unknown before the first request', async name => {
  expect(await adapters.permissions.getStatus(name)).toBe('unknown');
});

describe.each([false, true])('when the user answers %s', isAllowed => {
  test.each(NAMES)('a request for %s resolves that answer', async name => {
    await setAccess(isAllowed);
    expect(await adapters.permissions.requestAccess(name)).toBe(isAllowed);
    const status = await adapters.permissions.getStatus(name);
    expect(status === 'granted').toBe(isAllowed);
  });
});
