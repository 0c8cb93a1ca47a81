import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Position } from "@/adapters/location-provider";
import { useDependencies } from "@/context/dependencies-context";
import {
  type LocationFailureReason,
  type PositionPurpose,
  type PositionReading,
  readDevicePosition,
} from "@/lib/position-reading";

export interface LocationFailure {
  reason: LocationFailureReason;
  /** What went wrong, as one translated sentence. */
  title: string;
  /** What the user can do about it. */
  message: string;
  /** True when the app's page in the system settings can resolve it. */
  needsSettings: boolean;
}

type PositionResult =
  | { status: "found"; position: Position }
  | { status: "failed"; failure: LocationFailure }
  | { status: "cancelled" };

interface PositionReader {
  /** Never rejects. A newer call, `cancelReading` and unmounting each cancel it. */
  readPosition: () => Promise<PositionResult>;
  cancelReading: () => void;
  isReading: boolean;
}

export function usePositionReader(purpose: PositionPurpose): PositionReader {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [isReading, setIsReading] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function describeFailure(reason: LocationFailureReason): LocationFailure {
    return {
      reason,
      title: t(`visit.location.${reason}.title`),
      message: t(`visit.location.${reason}.message`),
      needsSettings: reason === "permissionDenied" || reason === "approximateOnly",
    };
  }

  function cancelReading(): void {
    controllerRef.current?.abort();
    setIsReading(false);
  }

  async function readPosition(): Promise<PositionResult> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsReading(true);

    const reading = await readDevicePosition(dependencies, purpose, signal).catch(
      (): PositionReading => ({ status: "failed", reason: "unavailable" }),
    );
    if (signal.aborted) return { status: "cancelled" };

    setIsReading(false);
    if (reading.status === "found") return reading;
    return { status: "failed", failure: describeFailure(reading.reason) };
  }

  return { readPosition, cancelReading, isReading };
}
