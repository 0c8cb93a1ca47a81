import { createListeners } from "./listeners";

export function createFakeConnectivity({ isConnected = true } = {}) {
  const listeners = createListeners<boolean>();
  return {
    subscribe: (listener: (isConnected: boolean) => void) => {
      listener(isConnected);
      return listeners.subscribe(listener);
    },
    isConnected: () => isConnected,
    setConnected: (nextIsConnected: boolean) => {
      isConnected = nextIsConnected;
      listeners.emitValue(isConnected);
    },
  };
}
