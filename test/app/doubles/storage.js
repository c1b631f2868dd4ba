import { defineNativeModule } from './nativeModule.js';

const credentialsByService = new Map();
const valueByKey = new Map();

defineNativeModule('RNKeychainManager', {
  getConstants: () => ({}),
  async setGenericPasswordForOptions({ service }, username, password) {
    credentialsByService.set(service, { service, username, password });
    return { service };
  },
  getGenericPasswordForOptions: async ({ service }) =>
    credentialsByService.get(service) ?? false,
  async resetGenericPasswordForOptions({ service }) {
    credentialsByService.delete(service);
    return true;
  },
});

defineNativeModule('RNAsyncStorage', {
  getValues: async (databaseName, keys) =>
    keys.map(key => ({ key, value: valueByKey.get(key) ?? null })),
  setValues: async (databaseName, entries) =>
    entries.forEach(({ key, value }) => valueByKey.set(key, value)),
  removeValues: async (databaseName, keys) =>
    keys.forEach(key => valueByKey.delete(key)),
  getKeys: async () => [...valueByKey.keys()],
});
