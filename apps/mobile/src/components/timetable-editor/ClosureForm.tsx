import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/ui/FormTextField";
import { SheetForm } from "@/components/ui/SheetForm";
import { useToasts } from "@/context/toast-context";
import { type ClosureValues, createClosureSchema } from "@/domain/forms/timetable-forms";
import { useOverlapFormatter } from "@/hooks/timetable-editor/use-overlap-formatter";
import { useCreateClosure } from "@/hooks/timetable-editor/use-timetable";
import { DateRangeFields } from "./DateRangeFields";

interface ClosureFormProps {
  gymId: string;
  initialValues: ClosureValues;
  onSaved: () => void;
}

export function ClosureForm({ gymId, initialValues, onSaved }: ClosureFormProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const formatOverlap = useOverlapFormatter();
  const creation = useCreateClosure(gymId);
  const form = useForm({
    resolver: zodResolver(createClosureSchema(t)),
    defaultValues: initialValues,
  });

  async function saveClosure(values: ClosureValues): Promise<void> {
    await creation.mutateAsync(values);
    showSuccess(t("timetableEditor.closures.added"));
    onSaved();
  }

  return (
    <SheetForm
      form={form}
      title={t("timetableEditor.closures.add")}
      submitLabel={t("common.save")}
      onSave={saveClosure}
      getErrorDetail={formatOverlap}
    >
      <DateRangeFields />
      <FormTextField
        control={form.control}
        name="note"
        label={t("timetableEditor.closures.note")}
        placeholder={t("timetableEditor.closures.notePlaceholder")}
        hint={t("timetableEditor.closures.noteHint")}
        enterKeyHint="done"
      />
    </SheetForm>
  );
}
