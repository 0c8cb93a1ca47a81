import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field } from "@/components/ui/Field";
import { Input } from "@/components/ui/Input";
import { Pulse } from "@/components/ui/Pulse";
import { Text } from "@/components/ui/Text";
import { useDependencies } from "@/context/dependencies-context";
import { CODE_LENGTH, extractCode } from "@/domain/sign-in-code";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One invisible text input covers the cells, so paste, autofill and screen readers see one field. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { layoutDirection } = useDependencies().localization;
  const [isFocused, setIsFocused] = useState(false);

  function renderCell(index: number): ReactNode {
    const isActive = isFocused && index === code.length;
    return (
      <View
        key={index}
        style={[styles.cell, isActive && styles.activeCell, !!error && styles.invalidCell]}
      >
        {isActive ? (
          <Pulse style={styles.caret} />
        ) : (
          <Text variant="heading">{code.charAt(index)}</Text>
        )}
      </View>
    );
  }

  return (
    <Field hint={t("auth.codeHint")} error={error}>
      <View>
        <View aria-hidden style={[styles.cells, styles[layoutDirection]]}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => renderCell(index))}
        </View>
        <Input
          aria-label={t("auth.code")}
          value={code}
          selection={{ start: code.length, end: code.length }}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          isLeftToRight
          onChangeText={(text) => onChange(extractCode(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { gap: SPACING.sm },
  ltr: { flexDirection: "row" },
  // A code reads left to right in Arabic too, so this undoes the mirroring.
  rtl: { flexDirection: "row-reverse" },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  activeCell: { borderColor: colors.accent },
  invalidCell: { borderColor: colors.danger },
  caret: { width: 2, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.text },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: colors.transparentBackground },
}));
