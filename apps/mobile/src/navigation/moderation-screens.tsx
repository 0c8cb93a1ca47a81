import type { ReactNode } from "react";

export function renderModerationScreens(): ReactNode {
  return null;
}
