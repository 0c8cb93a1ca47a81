import type { Clock } from "@/adapters/clock";
import type { LocationPermission, Position } from "@/adapters/location-provider";
import { createListeners } from "./listeners";

export function createFakeLocation(clock: Clock) {
  const listeners = createListeners<Position>();
  let permission: LocationPermission = { status: "granted", canAskAgain: true, isPrecise: true };
  let firstPosition: Partial<Position> | null = {};

  function buildPosition(overrides: Partial<Position>): Position {
    const timestampMs = clock.getCurrentTime().getTime();
    return {
      lat: 30.0444,
      lng: 31.2357,
      accuracyM: 10,
      isMocked: false,
      timestampMs,
      ...overrides,
    };
  }

  return {
    requestPermission: jest.fn(async () => permission),
    hasServicesEnabled: jest.fn(async () => true),
    watchPosition: jest.fn(async (listener: (position: Position) => void) => {
      // On a phone, too, a position can arrive before this promise resolves.
      if (firstPosition) listener(buildPosition(firstPosition));
      return listeners.subscribe(listener);
    }),
    setPermission: (overrides: Partial<LocationPermission>) => {
      permission = { ...permission, ...overrides };
    },
    /** Sets what each new watch reports at once. With null, it reports nothing. */
    setFirstPosition: (position: Partial<Position> | null) => {
      firstPosition = position;
    },
    emitPosition: (position: Partial<Position> = {}) =>
      listeners.emitValue(buildPosition(position)),
    getWatchCount: listeners.getCount,
  };
}
