import * as SecureStore from "expo-secure-store";
import type { KeyValueStorage, TokenStorage } from "@/adapters/storage";

const TOKEN_KEY = "gawla.authToken";

/**
 * Present while this installation owns the token. The iOS keychain outlives an uninstall and
 * `storage` does not, so a token without the marker belongs to an earlier installation.
 */
const INSTALL_MARKER_KEY = "hasAuthToken";

export function createNativeTokenStorage(storage: KeyValueStorage): TokenStorage {
  async function readToken(): Promise<string | null> {
    if (await storage.getItem(INSTALL_MARKER_KEY)) return SecureStore.getItemAsync(TOKEN_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY);
    return null;
  }

  return {
    // Android cannot decrypt a value that was restored from a backup.
    getToken: () => readToken().catch(() => null),
    setToken: async (token) => {
      await SecureStore.setItemAsync(TOKEN_KEY, token);
      await storage.setItem(INSTALL_MARKER_KEY, "true");
    },
    removeToken: async () => {
      await Promise.all([
        storage.removeItem(INSTALL_MARKER_KEY),
        SecureStore.deleteItemAsync(TOKEN_KEY),
      ]);
    },
  };
}
