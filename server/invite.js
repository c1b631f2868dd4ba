import { parseArgs } from 'node:util';
import { invitationSchema } from '@sightglass/domain/access';
import { createAccountRepository } from './auth/accountRepository.js';
import { inviteUser } from './auth/invitations.js';
import { readDatabaseConfig } from './config.js';
import { connectDatabase } from './database/connection.js';
import { verifySchemaVersion } from './database/migrateDatabase.js';
import { runStartup, StartupError } from './lifecycle/startup.js';
import { createLogger } from './logger.js';

const USAGE =
  'Usage: npm run invite -- --email ADDRESS [--role technician|admin] [--name NAME]';

function parseInvitee() {
  const option = { type: 'string' };
  try {
    return invitationSchema.parse(
      parseArgs({ options: { email: option, role: option, name: option } })
        .values,
    );
  } catch (error) {
    const lines = error.issues?.map(
      issue => `--${issue.path[0]}: ${issue.message}`,
    ) ?? [error.message];
    throw new StartupError([...lines, USAGE].join('\n'));
  }
}

async function printInvitation() {
  const invitee = parseInvitee();
  const { databaseUrl, logLevel } = readDatabaseConfig(process.env);
  const logger = createLogger(logLevel);
  await verifySchemaVersion(databaseUrl, logger);
  const database = connectDatabase(databaseUrl, logger);
  const { kind, email, role, code, expiresAt } = await createAccountRepository(
    database,
  )
    .runExclusively(tables => inviteUser(tables, null, invitee))
    .finally(() => database.destroy());
  console.log(`Invitation code: ${code}
E-mail: ${email}
Role: ${role ?? 'unchanged'}
Valid until: ${expiresAt}
Enter the e-mail and then the code under "First time here?" on the Sign-in screen.`);
  if (kind === 'recovery') {
    console.log(
      'This user exists. Using the code replaces their passkeys and signs out their tablets.',
    );
  }
}

await runStartup(printInvitation);
