import type { ReactNode } from "react";

interface PickerGridProps {
  columnCount: number;
  children: ReactNode;
}

export function PickerGrid({ columnCount, children }: PickerGridProps): ReactNode {
  const gridTemplateColumns = `repeat(${columnCount}, minmax(0, 1fr))`;
  return (
    <div
      role="radiogroup"
      style={{ display: "grid", alignItems: "center", gap: 6, gridTemplateColumns }}
    >
      {children}
    </div>
  );
}
