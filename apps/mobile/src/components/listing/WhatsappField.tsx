import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormTextField } from "@/components/ui/FormTextField";
import { cleanText } from "@/domain/typed-input";
import { containsMobileNumber } from "@/domain/whatsapp-number";

/** Outputs the text as it was typed, or null when the field is empty. */
export function createWhatsappSchema(t: TFunction): z.ZodType<string | null, string> {
  return z
    .string()
    .overwrite(cleanText)
    .refine(
      (text) => text === "" || containsMobileNumber(text),
      t("listing.errors.whatsapp_invalid"),
    )
    .transform((text) => text || null);
}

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
