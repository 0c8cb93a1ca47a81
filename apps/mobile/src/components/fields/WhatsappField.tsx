import type { ReactNode } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui/FormTextField";

interface WhatsappFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  hint: string;
}

export function WhatsappField<Values extends FieldValues, Output>(
  props: WhatsappFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t("listing.editor.whatsapp")}
      placeholder="01X XXXX XXXX"
      keyboardType="phone-pad"
      autoComplete="tel"
      isLeftToRight
    />
  );
}
