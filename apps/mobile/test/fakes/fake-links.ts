import { createListeners } from "./listeners";

export function createFakeLinks({ initialUrl }: { initialUrl?: string } = {}) {
  const listeners = createListeners<string>();
  return {
    openUrl: jest.fn(async (_url: string) => {}),
    openSettings: jest.fn(async () => {}),
    getInitialUrl: async () => initialUrl ?? null,
    subscribe: listeners.subscribe,
    emitUrl: listeners.emitValue,
  };
}
