import * as Location from "expo-location";
import type { LocationProvider, Position } from "@/adapters/location-provider";

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android's default of 50 m never gives a stationary user an improved position.
  distanceInterval: 0,
  timeInterval: 1000,
};

function convertLocation({ coords, mocked, timestamp }: Location.LocationObject): Position {
  const { latitude, longitude, accuracy } = coords;
  const isAccuracyValid = accuracy !== null && Number.isFinite(accuracy) && accuracy >= 0;
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: isAccuracyValid ? accuracy : null,
    isMocked: mocked === true,
    timestampMs: timestamp,
  };
}

export const nativeLocation: LocationProvider = {
  requestPermission: async () => {
    const { status, canAskAgain, android, ios } =
      await Location.requestForegroundPermissionsAsync();
    const isApproximate = android?.accuracy === "coarse" || ios?.accuracy === "reduced";
    return { status, canAskAgain, isPrecise: !isApproximate };
  },
  hasServicesEnabled: Location.hasServicesEnabledAsync,
  watchPosition: async (listener) => {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(convertLocation(location)),
    );
    return () => subscription.remove();
  },
};
