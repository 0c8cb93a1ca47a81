import { useEffect } from "react";
import { useDependencies } from "@/context/dependencies-context";
import { useToasts } from "@/context/toast-context";
import { clearPendingScan, storePendingScan } from "@/lib/pending-scan";

/** Returns the function that opens Settings so that a restart of the app returns to this scan. */
export function useOpenScanSettings(gymId: string): () => void {
  const dependencies = useDependencies();
  const { showError } = useToasts();

  useEffect(() => () => void clearPendingScan(dependencies), [dependencies]);

  return () => {
    storePendingScan(dependencies, gymId).finally(dependencies.links.openSettings).catch(showError);
  };
}
