import type { ReactNode } from "react";

export function renderAccountScreens(): ReactNode {
  return null;
}
