import type { ReactNode } from "react";

export function renderCoachScreens(): ReactNode {
  return null;
}
