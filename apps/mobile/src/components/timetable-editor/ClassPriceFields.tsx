import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Field } from "@/components/ui/Field";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column, Row } from "@/components/ui/Stack";
import { TextField } from "@/components/ui/TextField";
import type { ClassFormValues } from "@/domain/forms/class-form";

/** The price and its unit in the enclosing class form. */
export function ClassPriceFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ClassFormValues>();
  const {
    field: { ref, ...price },
    fieldState,
  } = useController({ control, name: "priceEgp" });
  const { field: unit } = useController({ control, name: "priceUnit" });
  const label = t("timetableEditor.classForm.price");

  return (
    <Field
      label={label}
      hint={t("timetableEditor.classForm.priceHint")}
      error={fieldState.error?.message}
    >
      <Row gap="sm" wrap>
        <Column style={styles.amount}>
          <TextField
            ref={ref}
            label={label}
            isLabelHidden
            isInvalid={fieldState.invalid}
            suffix={t("timetableEditor.classForm.currency")}
            inputMode="numeric"
            selectTextOnFocus
            value={price.value}
            onChangeText={price.onChange}
            onBlur={price.onBlur}
          />
        </Column>
        <Column style={styles.unit}>
          <SegmentedControl
            label={t("timetableEditor.classForm.priceUnit")}
            options={[
              { value: "class", label: t("timetableEditor.classForm.perClass") },
              { value: "month", label: t("timetableEditor.classForm.perMonth") },
            ]}
            value={unit.value}
            onChange={unit.onChange}
          />
        </Column>
      </Row>
    </Field>
  );
}

// On a narrow phone the unit wraps under the amount.
const styles = StyleSheet.create({
  amount: { flexGrow: 1, flexBasis: 115 },
  unit: { flexGrow: 1, flexBasis: 195 },
});
