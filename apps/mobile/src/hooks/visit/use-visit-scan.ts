import { useRef, useState } from "react";
import { useDependencies } from "@/context/dependencies-context";
import { type LocationFailure, usePositionReader } from "@/hooks/location/use-position-reader";
import { hasErrorCode } from "@/lib/api-error";
import type { Visit } from "@/types/api.generated";
import { useVerifyVisit } from "./use-visits";

export type ScanFailure =
  | { source: "camera" }
  | { source: "location"; details: LocationFailure }
  | { source: "server"; error: Error };

type ScanState =
  | { status: "scanning" | "checking" }
  | { status: "failed"; failure: ScanFailure }
  | { status: "verified"; visit: Visit };

interface VisitScan {
  state: ScanState;
  handleScan: (payload: string) => void;
  handleCameraError: () => void;
  retryScan: () => void;
}

/** Whether the server refused the payload itself, so that sending it again cannot succeed. */
function isPayloadRefused(error: Error | null): boolean {
  return hasErrorCode(error, "visit_code_invalid", "visit_code_outdated", "owner_cannot_review");
}

export function useVisitScan(gymId: string): VisitScan {
  const { haptics } = useDependencies();
  const { readPosition } = usePositionReader("visit");
  const verification = useVerifyVisit(gymId);
  const [state, setState] = useState<ScanState>({ status: "scanning" });
  // A ref, because the camera reports one code several times before React renders again.
  const payloadRef = useRef<string | null>(null);

  function showFailure(failure: ScanFailure): void {
    haptics.playOutcome("error");
    setState({ status: "failed", failure });
  }

  async function checkVisit(payload: string): Promise<void> {
    setState({ status: "checking" });
    const result = await readPosition();
    if (result.status === "cancelled") return;
    if (result.status === "failed")
      return showFailure({ source: "location", details: result.failure });

    const { lat, lng, accuracyM } = result.position;
    verification.mutate(
      { payload, lat, lng, accuracyM },
      {
        onSuccess: (visit) => {
          haptics.playOutcome("success");
          setState({ status: "verified", visit });
        },
        onError: (error) => showFailure({ source: "server", error }),
      },
    );
  }

  function handleScan(payload: string): void {
    if (payloadRef.current !== null) return;
    payloadRef.current = payload;
    haptics.playSelection();
    void checkVisit(payload);
  }

  /** Reuses the scanned code where it can, as the user may have left the poster for a window. */
  function retryScan(): void {
    if (isPayloadRefused(verification.error)) payloadRef.current = null;
    verification.reset();
    if (payloadRef.current === null) setState({ status: "scanning" });
    else void checkVisit(payloadRef.current);
  }

  return {
    state,
    handleScan,
    retryScan,
    handleCameraError: () => showFailure({ source: "camera" }),
  };
}
