import type { ReactNode } from "react";
import { OptionRow } from "./OptionRow";
import { Sheet } from "./Sheet";
import { SheetLayout } from "./SheetLayout";
import { Column } from "./Stack";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** A sheet that selects one option and closes. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
  footer,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet onClose={onClose}>
      <SheetLayout title={title} footer={footer}>
        <Column role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              label={option.label}
              description={option.description}
              isSelected={option.value === value}
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </Column>
      </SheetLayout>
    </Sheet>
  );
}
