import { createWasmConnection } from '../../../dev/wasmConnection.js';
import { importPackage } from '../support/nodeRealm.js';

const connectionByName = new Map();
const openNames = new Set();
let sqlite3;

beforeAll(async () => {
  sqlite3 = await (await importPackage('@sqlite.org/sqlite-wasm')).default();
});

function getOpenConnection(name) {
  if (!openNames.has(name)) {
    throw new Error(`${name} is not open`);
  }
  return connectionByName.get(name);
}

/** The C++ variant tries a list of parameter lists first, and an empty array is one. */
const expandCommand = ({ query, params }) =>
  params?.every(Array.isArray)
    ? params.map(parameters => [query, parameters])
    : [[query, params]];

const mockHybridObject = {
  init() {},
  open(name) {
    if (openNames.has(name)) {
      throw new Error(`${name} is already open`);
    }
    if (!connectionByName.has(name)) {
      connectionByName.set(name, createWasmConnection(new sqlite3.oo1.DB()));
    }
    openNames.add(name);
  },
  close(name) {
    getOpenConnection(name);
    openNames.delete(name);
  },
  async executeAsync(name, query, parameters) {
    const rows = await getOpenConnection(name).query(query, parameters);
    return { results: rows.map(row => ({ ...row })) };
  },
  async executeBatchAsync(name, commands) {
    const statements = commands.flatMap(expandCommand);
    if (statements.length === 0) {
      throw new Error('No SQL batch commands provided');
    }
    await getOpenConnection(name)
      .runBatch(statements)
      .catch(({ message }) => Promise.reject(new Error(message)));
  },
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockHybridObject },
}));
