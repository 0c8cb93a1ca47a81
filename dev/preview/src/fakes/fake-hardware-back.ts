import type { HardwareBack } from "@/adapters/hardware-back";

/** The Escape key acts as Android's back button. */
export function createFakeHardwareBack(): HardwareBack {
  const listeners = new Set<() => void>();
  window.addEventListener("keydown", ({ key }) => {
    if (key === "Escape") [...listeners].pop()?.();
  });
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
