import { createNotFoundError } from '@sightglass/domain/errors';
import { z } from 'zod';
import { buildUser } from '../../server/auth/users.js';
import { TEST_ACCOUNTS } from '../testAccounts.js';

export async function seedTestAccounts({ users }) {
  for (const account of TEST_ACCOUNTS) {
    if (!(await users.findUserByEmail(account.email))) {
      await users.insertUser({
        ...buildUser({ ...account, status: 'active' }),
        laborRate: 90,
        taxRate: 8,
      });
    }
  }
}

export async function registerTestLoginRoute(app, { repositories, sessions }) {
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
      const user = await repositories.users.findUserByEmail(email);
      return { token: await sessions.issueToken(user.id), user };
    },
  );
}
