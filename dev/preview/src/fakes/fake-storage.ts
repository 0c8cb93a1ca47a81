import type { KeyValueStorage, TokenStorage } from "@/adapters/storage";

const TOKEN_KEY = "preview.authToken";

export const fakeStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const fakeTokenStorage: TokenStorage = {
  getToken: () => fakeStorage.getItem(TOKEN_KEY),
  setToken: (token) => fakeStorage.setItem(TOKEN_KEY, token),
  removeToken: () => fakeStorage.removeItem(TOKEN_KEY),
};
