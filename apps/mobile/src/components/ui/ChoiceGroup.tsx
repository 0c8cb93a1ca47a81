import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "@/theme/metrics";
import { Field } from "./Field";
import { Icon } from "./Icon";
import type { Option } from "./OptionSheet";
import { Selectable } from "./Selectable";
import { Column } from "./Stack";
import { Text } from "./Text";

interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly Required<Option<Value>>[];
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** A form field of radio buttons, each with a description. */
export function ChoiceGroup<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <Field label={label} error={error}>
      <Column role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Selectable
              key={option.label}
              role="radio"
              label={`${option.label}, ${option.description}`}
              isSelected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.choice}
            >
              <Icon
                name={isSelected ? "radio-button-on" : "radio-button-off"}
                size={24}
                color={isSelected ? "accent" : "secondaryText"}
              />
              <Column fill>
                <Text weight="medium">{option.label}</Text>
                <Text variant="caption" color="secondaryText">
                  {option.description}
                </Text>
              </Column>
            </Selectable>
          );
        })}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
