import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SheetForm } from "@/components/ui/SheetForm";
import { Text } from "@/components/ui/Text";
import { useToasts } from "@/context/toast-context";
import { createDateRangeSchema } from "@/domain/forms/timetable-forms";
import type { DateRange } from "@/domain/timetable-dates";
import { useUpdateRamadanDates } from "@/hooks/timetable-editor/use-timetable";
import { DateRangeFields } from "./DateRangeFields";

interface RamadanDatesFormProps {
  gymId: string;
  initialDates: DateRange;
  onSaved: () => void;
}

export function RamadanDatesForm({
  gymId,
  initialDates,
  onSaved,
}: RamadanDatesFormProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const update = useUpdateRamadanDates(gymId);
  const form = useForm({
    resolver: zodResolver(createDateRangeSchema(t)),
    defaultValues: initialDates,
  });

  async function saveDates(dates: DateRange): Promise<void> {
    await update.mutateAsync(dates);
    showSuccess(t("timetableEditor.ramadan.datesSaved"));
    onSaved();
  }

  return (
    <SheetForm
      form={form}
      title={t("timetableEditor.ramadan.datesTitle")}
      submitLabel={t("common.save")}
      onSave={saveDates}
    >
      <Text color="secondaryText">{t("timetableEditor.ramadan.datesMessage")}</Text>
      <DateRangeFields />
    </SheetForm>
  );
}
