const TOKENS_KEY = 'keychain:tokens';

export const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  listKeys: async () => Object.keys(localStorage),
};

export const keychain = {
  readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  writeTokens: tokens => storage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: () => storage.removeItem(TOKENS_KEY),
};
