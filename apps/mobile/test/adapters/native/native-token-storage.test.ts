import { getItemAsync } from "expo-secure-store";
import { createNativeTokenStorage } from "@/adapters/native/native-token-storage";
import { createFakeStorage } from "../../fakes/fake-storage";

const mockKeychain = new Map<string, string>();

jest.mock("expo-secure-store", () => ({
  getItemAsync: jest.fn(async (key: string) => mockKeychain.get(key) ?? null),
  setItemAsync: async (key: string, value: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore rejects the key "${key}".`);
    mockKeychain.set(key, value);
  },
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

async function storeToken(token: string) {
  const storage = createFakeStorage();
  await createNativeTokenStorage(storage).setToken(token);
  return storage;
}

beforeEach(() => mockKeychain.clear());

it("returns the stored token after a restart", async () => {
  const storage = await storeToken("secret");

  expect(await createNativeTokenStorage(storage).getToken()).toBe("secret");
});

it("keeps the token out of the unencrypted storage", async () => {
  const storage = await storeToken("secret");

  expect(JSON.stringify([...storage.items])).not.toContain("secret");
});

it("discards the token of an earlier installation", async () => {
  await storeToken("secret");

  expect(await createNativeTokenStorage(createFakeStorage()).getToken()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

it("returns null when the token cannot be decrypted", async () => {
  const storage = await storeToken("secret");
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error("Could not decrypt the value"));

  expect(await createNativeTokenStorage(storage).getToken()).toBeNull();
});

it("deletes the token from the keychain on removeToken", async () => {
  const storage = await storeToken("secret");

  await createNativeTokenStorage(storage).removeToken();

  expect(mockKeychain.size).toBe(0);
});
