import { createNotFoundError } from '@sightglass/domain/errors';
import { z } from 'zod';
import { createSession } from '../../server/auth/sessions.js';
import { buildUser } from '../../server/auth/users.js';
import { TEST_ACCOUNTS } from '../testAccounts.js';

export async function seedTestAccounts({ users }) {
  for (const account of TEST_ACCOUNTS) {
    if (!(await users.find({ email: account.email }))) {
      await users.insert({
        ...buildUser({ ...account, status: 'active' }),
        laborRate: 90,
        taxRate: 8,
      });
    }
  }
}

export async function registerTestLoginRoute(
  app,
  { repositories: { accounts } },
) {
  app.post(
    '/dev/login',
    {
      config: { access: 'public' },
      schema: { hide: true, body: z.object({ email: z.string() }) },
    },
    async request => {
      const { email } = request.body;
      if (!TEST_ACCOUNTS.some(account => account.email === email)) {
        throw createNotFoundError('Test account');
      }
      return createSession(accounts, await accounts.users.find({ email }));
    },
  );
}
