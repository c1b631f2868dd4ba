const STORAGE_KEY = 'keychain';

export const keychain = {
  readSecret: async () => localStorage.getItem(STORAGE_KEY),
  writeSecret: async secret => localStorage.setItem(STORAGE_KEY, secret),
  clearSecret: async () => localStorage.removeItem(STORAGE_KEY),
};
