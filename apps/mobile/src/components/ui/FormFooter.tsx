import type { ReactNode } from "react";
import type { FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FormSubmission } from "@/hooks/ui/use-form-submission";
import { Footer } from "./Footer";
import { SubmitButton } from "./SubmitButton";
import { Text } from "./Text";

interface FormFooterProps {
  submission: FormSubmission;
  submitLabel: string;
  fieldErrors: FieldErrors;
}

/** The footer of a form that fills a screen. */
export function FormFooter({ submission, submitLabel, fieldErrors }: FormFooterProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Footer>
      {/* Chips, stars and pickers take no focus, so their errors can be scrolled out of view. */}
      {Object.keys(fieldErrors).length > 0 && (
        <Text variant="caption" color="danger" align="center">
          {t("common.checkFields")}
        </Text>
      )}
      <SubmitButton submission={submission} label={submitLabel} />
    </Footer>
  );
}
