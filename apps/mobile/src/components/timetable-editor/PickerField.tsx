import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { PickerButton, type PickerButtonProps } from "@/components/ui/PickerButton";
import { Column } from "@/components/ui/Stack";

interface PickerFieldProps<Value> extends Pick<
  PickerButtonProps,
  "label" | "valueText" | "isInvalid"
> {
  value: Value;
  onChange: (value: Value) => void;
  renderPicker: (props: {
    title: string;
    value: Value;
    onSelect: (value: Value) => void;
    onDismiss: () => void;
  }) => ReactNode;
}

/** One half of a row of fields that open the phone's time or date picker. */
export function PickerField<Value>({
  value,
  onChange,
  renderPicker,
  ...buttonProps
}: PickerFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Column fill>
      <PickerButton {...buttonProps} onPress={openPicker} />
      {isOpen &&
        renderPicker({
          title: buttonProps.label,
          value,
          onSelect: selectValue,
          onDismiss: () => setIsOpen(false),
        })}
    </Column>
  );
}
