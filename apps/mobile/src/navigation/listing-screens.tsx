import type { ReactNode } from "react";

export function renderListingScreens(): ReactNode {
  return null;
}
