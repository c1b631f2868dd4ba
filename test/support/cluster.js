import { createApiClient } from '../../dev/apiClient.js';
import { createAccountRepository } from '../../server/auth/accountRepository.js';
import { createSession } from '../../server/auth/sessions.js';
import { buildUser } from '../../server/auth/users.js';
import { connectDatabase } from '../../server/database/connection.js';
import { createLogger } from '../../server/logger.js';
import { startMockModelServer } from './mockModelServer.js';
import { generateEmail } from './passkeyDevice.js';
import { spawnServerProcess } from './serverProcess.js';
import { createTemporaryStorage } from './testBackend.js';

/** Creates temporary storage and a mock chat model, on which production API and worker processes can be started. */
export async function createCluster(environmentOverrides) {
  const storage = await createTemporaryStorage();
  const modelServer = await startMockModelServer();
  const { AI_BASE_URL, AI_CHAT_MODEL } = modelServer.environment;
  const environment = {
    ...storage.environment,
    AI_BASE_URL,
    AI_CHAT_MODEL,
    PASSKEY_RP_ID: 'localhost',
    PORT: '0',
    METRICS_PORT: '0',
    ...environmentOverrides,
  };
  const database = connectDatabase(
    environment.DATABASE_URL,
    createLogger('silent'),
  );
  const processes = [];

  function spawnProcess(entryPoint, overrides) {
    processes.push(
      spawnServerProcess(entryPoint, { ...environment, ...overrides }),
    );
    return processes.at(-1);
  }

  async function startService(entryPoint, overrides) {
    const service = spawnProcess(entryPoint, overrides);
    await service.waitForOutput(/is ready/);
    const findUrl = name =>
      new RegExp(`${name} listening at ([^"]+)`).exec(service.output)?.[1];
    const url = findUrl('API');
    return Object.assign(service, {
      url,
      metricsUrl: findUrl('metrics'),
      createClient: ({ token, user }) => ({
        ...createApiClient(url, token),
        user,
      }),
    });
  }

  return {
    environment,
    database,
    modelServer,
    spawnProcess,
    startApi: overrides => startService('index.js', overrides),
    startWorker: () => startService('worker.js'),
    /** Resolves `{token, user}` of a new active user. */
    async createAccount(role = 'technician') {
      const accounts = createAccountRepository(database);
      const user = buildUser({
        name: role,
        email: generateEmail(),
        role,
        status: 'active',
      });
      return createSession(accounts, await accounts.users.insert(user));
    },
    async close() {
      await Promise.all(processes.map(child => child.sendSignal('SIGKILL')));
      modelServer.close();
      await database.destroy();
      await storage.remove();
    },
  };
}
