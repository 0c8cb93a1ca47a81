import type { ReactNode } from "react";

export function renderDiscoveryScreens(): ReactNode {
  return null;
}
