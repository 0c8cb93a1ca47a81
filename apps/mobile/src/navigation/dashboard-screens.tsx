import type { ReactNode } from "react";

export function renderDashboardScreens(): ReactNode {
  return null;
}
