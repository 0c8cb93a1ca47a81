import type { AppDependencies } from "@/adapters/app-dependencies";
import type { Position } from "@/adapters/location-provider";

const TIMEOUT_MS = 15_000;
/** The first fix often comes from a cell tower, and a better one follows within seconds. */
const REFINEMENT_DURATION_MS = 5000;
const MAX_FIX_AGE_MS = 60_000;

interface PositionRequirements {
  /** Refuses an approximate-only permission and a mocked position. */
  isPrecise: boolean;
  /** A fix this accurate ends the reading at once. */
  targetAccuracyM: number;
  maxAccuracyM: number;
}

const REQUIREMENTS_BY_PURPOSE = {
  nearbyGyms: { isPrecise: false, targetAccuracyM: Infinity, maxAccuracyM: Infinity },
  gymPin: { isPrecise: true, targetAccuracyM: 20, maxAccuracyM: 100 },
  // The server decides whether a visit's accuracy is sufficient.
  visit: { isPrecise: true, targetAccuracyM: 50, maxAccuracyM: Infinity },
} satisfies Record<string, PositionRequirements>;

export type PositionPurpose = keyof typeof REQUIREMENTS_BY_PURPOSE;

export type LocationFailureReason =
  "servicesOff" | "permissionDenied" | "approximateOnly" | "mocked" | "imprecise" | "unavailable";

export type PositionReading =
  { status: "found"; position: Position } | { status: "failed"; reason: LocationFailureReason };

type Device = Pick<AppDependencies, "location" | "clock">;

function getAccuracyM(position: Position): number {
  return position.accuracyM ?? Infinity;
}

/** Resolves to the most accurate fresh fix, or to null when none arrives before the timeout. */
function watchBestPosition(
  { location, clock }: Device,
  targetAccuracyM: number,
  signal: AbortSignal,
): Promise<Position | null> {
  let bestPosition: Position | null = null;
  let watch: Promise<() => void>;
  const timers: ReturnType<typeof setTimeout>[] = [];

  return new Promise<Position | null>((resolve) => {
    const finishWatch = (): void => resolve(bestPosition);
    signal.addEventListener("abort", finishWatch);
    timers.push(setTimeout(finishWatch, TIMEOUT_MS));

    watch = location.watchPosition((position) => {
      if (clock.getCurrentTime().getTime() - position.timestampMs > MAX_FIX_AGE_MS) return;
      if (!bestPosition) timers.push(setTimeout(finishWatch, REFINEMENT_DURATION_MS));
      if (!bestPosition || getAccuracyM(position) <= getAccuracyM(bestPosition)) {
        bestPosition = position;
      }
      if (getAccuracyM(position) <= targetAccuracyM) finishWatch();
    });
    watch.catch(finishWatch);
  }).finally(() => {
    timers.forEach((timer) => clearTimeout(timer));
    // A watch that failed to start has nothing to stop.
    watch.then((stopWatch) => stopWatch()).catch(() => {});
  });
}

/** Asks for the permission and reads the position. The timeout starts after the user's answer. */
export async function readDevicePosition(
  device: Device,
  purpose: PositionPurpose,
  signal: AbortSignal,
): Promise<PositionReading> {
  const { isPrecise, targetAccuracyM, maxAccuracyM } = REQUIREMENTS_BY_PURPOSE[purpose];
  if (!(await device.location.hasServicesEnabled())) {
    return { status: "failed", reason: "servicesOff" };
  }

  const permission = await device.location.requestPermission();
  if (permission.status !== "granted") return { status: "failed", reason: "permissionDenied" };
  if (isPrecise && !permission.isPrecise) return { status: "failed", reason: "approximateOnly" };

  const position = signal.aborted ? null : await watchBestPosition(device, targetAccuracyM, signal);
  if (!position) return { status: "failed", reason: "unavailable" };
  if (isPrecise && position.isMocked) return { status: "failed", reason: "mocked" };
  if (getAccuracyM(position) > maxAccuracyM) return { status: "failed", reason: "imprecise" };
  return { status: "found", position };
}
