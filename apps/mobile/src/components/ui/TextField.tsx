import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { isolateLeftToRight } from "@/domain/text-script";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { Field, type FieldProps } from "./Field";
import { Input, type InputProps } from "./Input";
import { Row } from "./Stack";
import { Text } from "./Text";

export interface TextFieldProps extends FieldProps, Omit<InputProps, "style"> {
  label: string;
  /** Keeps `label` for screen readers only, where a heading names the field already. */
  isLabelHidden?: boolean;
  /** Draws the error border where a surrounding `Field` shows the message. */
  isInvalid?: boolean;
  /** A unit at the end of the field. */
  suffix?: string;
  /** Shows a character count. Longer text is not cut; the form's schema refuses it. */
  characterLimit?: number;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isInvalid = error !== undefined,
  suffix,
  characterLimit,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = Array.from(inputProps.value.trim()).length;
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
        <Row gap="sm">
          <Input
            {...inputProps}
            aria-label={label}
            onFocus={() => setIsFocused(true)}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={inputProps.multiline ? styles.multilineInput : styles.input}
          />
          {suffix !== undefined && (
            <Text variant="caption" color="secondaryText">
              {suffix}
            </Text>
          )}
        </Row>
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            color={characterCount > characterLimit ? "danger" : "secondaryText"}
            align="end"
            style={styles.counter}
          >
            {isolateLeftToRight(`${characterCount} / ${characterLimit}`)}
          </Text>
        )}
      </View>
    </Field>
  );
}

const BORDER_WIDTH = 1.5;

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  input: { minHeight: SIZE.field - 2 * BORDER_WIDTH },
  multilineInput: {
    minHeight: 116,
    maxHeight: 220,
    paddingVertical: SPACING.md,
    textAlignVertical: "top",
  },
  counter: { paddingBottom: SPACING.sm },
}));
