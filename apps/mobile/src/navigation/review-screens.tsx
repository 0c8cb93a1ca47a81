import type { ReactNode } from "react";

export function renderReviewScreens(): ReactNode {
  return null;
}
