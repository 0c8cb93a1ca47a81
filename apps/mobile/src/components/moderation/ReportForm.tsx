import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { FormTextField } from "@/components/ui/FormTextField";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { SubmitButton } from "@/components/ui/SubmitButton";
import type { ReportSubject } from "@/context/report-context";
import {
  createReportSchema,
  MAX_DETAILS_LENGTH,
  REPORT_REASONS,
} from "@/domain/forms/moderation-forms";
import { useCreateReport } from "@/hooks/moderation/use-create-report";
import { useFormSubmission } from "@/hooks/ui/use-form-submission";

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
  const submission = useFormSubmission(form, async (values) => {
    await createReport({ ...values, targetType: kind === "reviewer" ? "review" : kind, targetId });
    onSent();
  });

  return (
    <SheetLayout
      title={t(`moderation.report.actions.${kind}`)}
      hasUnsavedChanges={form.formState.dirtyFields.details}
      footer={<SubmitButton submission={submission} label={t("moderation.report.send")} />}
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
