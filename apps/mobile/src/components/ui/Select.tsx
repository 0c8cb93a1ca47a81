import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet, type Option } from "./OptionSheet";
import { PickerButton, type PickerButtonProps } from "./PickerButton";

interface SelectProps<Value> extends Omit<PickerButtonProps, "valueText" | "onPress"> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A field that selects one of a few options in a sheet. */
export function Select<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...buttonProps
}: SelectProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? t("common.choose");
  return (
    <>
      <PickerButton {...buttonProps} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={buttonProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
