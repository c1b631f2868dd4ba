import { after, before, describe } from 'node:test';
import { startTestBackend } from './testBackend.js';

/**
 * Defines a suite once for PostgreSQL and once for the in-memory repositories.
 *
 * @param {(backend) => void} defineTests `backend` is populated before the first test
 * @param {() => object} [createOptions] options for `startTestBackend`
 */
export function describeEachStorage(
  name,
  defineTests,
  createOptions = () => ({}),
) {
  for (const isInMemory of [false, true]) {
    describe(`${name} (${isInMemory ? 'in memory' : 'PostgreSQL'})`, () => {
      const backend = {};
      before(async () =>
        Object.assign(
          backend,
          await startTestBackend({ ...(await createOptions()), isInMemory }),
        ),
      );
      after(() => backend.close?.());
      defineTests(backend);
    });
  }
}
