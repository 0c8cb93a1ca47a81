import type { AppDependencies } from "@/adapters/app-dependencies";
import type { Connectivity } from "@/adapters/connectivity";
import { lastRequestedGymId } from "../device/dev-gyms";
import { deviceState } from "../device/device-state";

const GYM_ID_PATTERN = /\/gyms\/([\da-f-]{36})/;

function isConnected(): boolean {
  return navigator.onLine && !deviceState.getValue().isOffline;
}

export const fakeFetch: AppDependencies["fetch"] = async (request, init) => {
  const gymId = GYM_ID_PATTERN.exec(request.url)?.[1];
  if (gymId) lastRequestedGymId.setValue(gymId);
  if (!isConnected()) throw new Error(`Cannot fetch ${request.url}: the fake device is offline.`);
  return fetch(request, init);
};

export const fakeConnectivity: Connectivity = {
  subscribe: (listener) => {
    const notifyListener = (): void => listener(isConnected());
    const unsubscribe = deviceState.subscribe(notifyListener);
    window.addEventListener("online", notifyListener);
    window.addEventListener("offline", notifyListener);
    notifyListener();
    return () => {
      unsubscribe();
      window.removeEventListener("online", notifyListener);
      window.removeEventListener("offline", notifyListener);
    };
  },
};
