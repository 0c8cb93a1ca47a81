import type { Coordinates } from "@/domain/coordinates";
import { API_BASE_URL } from "./api-base-url";
import { deviceState } from "./device-state";
import type { VisitCodeKind } from "./fake-device.types";
import { createObservable } from "./observable";

export interface DevGym extends Coordinates {
  id: string;
  name: string;
  currentPayload: string;
  outdatedPayload: string;
}

export const lastRequestedGymId = createObservable<string | null>(null);

/** Never cached, because an owner can move a pin or regenerate a code at any time. */
export async function fetchDevGyms(): Promise<DevGym[]> {
  const response = await fetch(`${API_BASE_URL}/dev/gyms`, { cache: "no-store" });
  if (!response.ok) throw new Error(`GET /dev/gyms returned status ${response.status}.`);
  const body: { items: DevGym[] } = await response.json();
  return body.items;
}

export function getSelectedGymId(): string | null {
  return deviceState.getValue().gymId ?? lastRequestedGymId.getValue();
}

export async function fetchVisitCodePayload(kind: VisitCodeKind): Promise<string> {
  const gymId = getSelectedGymId();
  const gyms = await fetchDevGyms();
  const gym = gyms.find(({ id }) => (kind === "foreign" ? id !== gymId : id === gymId));
  if (!gym) throw new Error(`GET /dev/gyms has no ${kind} code for gymId ${gymId}.`);
  return kind === "outdated" ? gym.outdatedPayload : gym.currentPayload;
}
