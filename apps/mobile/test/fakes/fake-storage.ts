export function createFakeStorage(initialItems: Record<string, string> = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async (key: string) => {
      items.delete(key);
    }),
  };
}

export function createFakeTokenStorage(initialToken: string | null = null) {
  let storedToken = initialToken;
  return {
    getToken: jest.fn(async () => storedToken),
    setToken: jest.fn(async (token: string) => {
      storedToken = token;
    }),
    removeToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}
