import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { SheetLayout } from "@/components/ui/SheetLayout";
import type { PickerProps } from "./date-time-pickers";

interface PickerSheetProps<Value> extends PickerProps<Value> {
  children: (draftValue: Value, setDraftValue: (value: Value) => void) => ReactNode;
}

/** The sheet around a picker that has no dialog of its own. Done selects the draft value. */
export function PickerSheet<Value>(props: PickerSheetProps<Value>): ReactNode {
  return (
    <Sheet onClose={props.onDismiss}>
      <PickerForm {...props} />
    </Sheet>
  );
}

function PickerForm<Value>({
  title,
  value,
  onSelect,
  children,
}: PickerSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <SheetLayout
      title={title}
      footer={<Button label={t("common.done")} onPress={() => onSelect(draftValue)} />}
    >
      {children(draftValue, setDraftValue)}
    </SheetLayout>
  );
}
