import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { FormTextField } from "@/components/ui/FormTextField";
import { SheetLayout } from "@/components/ui/SheetLayout";
import type { ReportSubject } from "@/context/report-context";
import { useCreateReport } from "@/hooks/moderation/use-reporting";
import { useFormSubmission } from "@/hooks/ui/use-form-submission";
import { ChoiceGroup } from "./ChoiceGroup";
import { createReportSchema, MAX_DETAILS_LENGTH, REPORT_REASONS } from "./moderation-form-schemas";

interface ReportFormProps {
  subject: ReportSubject;
  onSent: () => void;
}

export function ReportForm({ subject: { kind, targetId }, onSent }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: createReport } = useCreateReport();
  const form = useForm({
    resolver: zodResolver(createReportSchema(t)),
    defaultValues: { details: "" },
  });
  const { field, fieldState } = useController({ control: form.control, name: "reason" });
  const { submitForm, isSubmitting, formError } = useFormSubmission(form, async (values) => {
    await createReport({ ...values, targetType: kind === "reviewer" ? "review" : kind, targetId });
    onSent();
  });

  return (
    <SheetLayout
      title={t(`moderation.report.actions.${kind}`)}
      hasUnsavedChanges={form.formState.dirtyFields.details}
      footer={
        <>
          <ErrorNotice error={formError} />
          <Button
            label={t("moderation.report.send")}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ChoiceGroup
        label={t("moderation.report.question")}
        options={REPORT_REASONS.map((reason) => ({
          value: reason,
          label: t(`moderation.reasons.${reason}.label`),
          description: t(`moderation.reasons.${reason}.description`),
        }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormTextField
        control={form.control}
        name="details"
        multiline
        label={t("moderation.report.details")}
        hint={t("moderation.report.detailsHint")}
        characterLimit={MAX_DETAILS_LENGTH}
      />
    </SheetLayout>
  );
}
