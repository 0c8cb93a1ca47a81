import { useEffect, useEffectEvent } from "react";
import { useDependencies } from "@/context/dependencies-context";

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const { hardwareBack } = useDependencies();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isEnabled) return hardwareBack.subscribe(() => handleBack());
  }, [hardwareBack, isEnabled]);
}
