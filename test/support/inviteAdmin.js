import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/** Runs `npm run invite` for an admin of the database at `databaseUrl`. Resolves `{email, code}`. */
export async function inviteAdmin(databaseUrl, email = 'owner@example.com') {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', 'invite', '--', '--email', email, '--role', 'admin'],
    {
      cwd: path.join(import.meta.dirname, '../..'),
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
  return { email, code: /Invitation code: (\S+)/.exec(stdout)[1] };
}
