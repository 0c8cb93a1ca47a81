import type { LocationProvider, Position } from "@/adapters/location-provider";
import type { Coordinates } from "@/domain/coordinates";
import { fetchDevGyms, getSelectedGymId } from "../device/dev-gyms";
import { deviceState } from "../device/device-state";
import { requestPermission } from "../device/permissions";

const METERS_PER_LATITUDE_DEGREE = 111_195;
const FIX_INTERVAL_MS = 1000;
const TAHRIR_SQUARE: Coordinates = { lat: 30.0444, lng: 31.2357 };

const PRESETS = {
  at_gym: { distanceM: 0, accuracyM: 10 },
  "80_m_away": { distanceM: 80, accuracyM: 20 },
  "500_m_away": { distanceM: 500, accuracyM: 20 },
  poor_accuracy: { distanceM: 0, accuracyM: 350 },
  mocked: { distanceM: 0, accuracyM: 5 },
};

async function fetchOrigin(): Promise<Coordinates> {
  const gymId = getSelectedGymId();
  if (!gymId) return TAHRIR_SQUARE;
  // A phone has a position without a connection too.
  const gyms = await fetchDevGyms().catch(() => []);
  return gyms.find(({ id }) => id === gymId) ?? TAHRIR_SQUARE;
}

function getPosition(origin: Coordinates): Position | null {
  const { position } = deviceState.getValue();
  if (position === "no_fix") return null;
  const metadata = { isMocked: position === "mocked", timestampMs: Date.now() };
  if (typeof position === "object") return { ...metadata, ...position };
  const { distanceM, accuracyM } = PRESETS[position];
  const lat = origin.lat - distanceM / METERS_PER_LATITUDE_DEGREE;
  return { ...metadata, lat, lng: origin.lng, accuracyM };
}

export const fakeLocation: LocationProvider = {
  requestPermission: async () => ({
    ...(await requestPermission("locationPermission")),
    isPrecise: deviceState.getValue().locationPermission === "granted",
  }),
  hasServicesEnabled: async () => deviceState.getValue().hasLocationServices,
  watchPosition: async (listener) => {
    const origin = await fetchOrigin();
    const reportPosition = (): void => {
      const position = getPosition(origin);
      if (position) listener(position);
    };
    const firstFixTimer = setTimeout(reportPosition);
    const fixTimer = setInterval(reportPosition, FIX_INTERVAL_MS);
    return () => {
      clearTimeout(firstFixTimer);
      clearInterval(fixTimer);
    };
  },
};
