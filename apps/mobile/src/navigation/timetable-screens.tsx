import type { ReactNode } from "react";

export function renderTimetableScreens(): ReactNode {
  return null;
}
