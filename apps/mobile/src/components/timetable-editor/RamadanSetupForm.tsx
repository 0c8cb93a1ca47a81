import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SheetForm } from "@/components/ui/SheetForm";
import { useToasts } from "@/context/toast-context";
import {
  createDateRangeSchema,
  createShiftSchema,
  type ShiftValues,
} from "@/domain/forms/timetable-forms";
import { getTimetable } from "@/domain/timetable";
import type { DateRange } from "@/domain/timetable-dates";
import { useCreateRamadanTimetable } from "@/hooks/timetable-editor/use-timetable";
import type { Listing } from "@/types/api.generated";
import { DateRangeFields } from "./DateRangeFields";
import { ShiftFields } from "./ShiftFields";

interface RamadanSetupFormProps {
  listing: Listing;
  suggestedDates: DateRange;
  onSaved: () => void;
}

export function RamadanSetupForm({
  listing,
  suggestedDates,
  onSaved,
}: RamadanSetupFormProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const creation = useCreateRamadanTimetable(listing.id);
  const classSessions = getTimetable(listing, "regular");
  const form = useForm({
    resolver: zodResolver(createDateRangeSchema(t).and(createShiftSchema(t, classSessions))),
    defaultValues: { ...suggestedDates, shiftMin: 0 },
  });

  async function saveTimetable(values: DateRange & ShiftValues): Promise<void> {
    await creation.mutateAsync(values);
    showSuccess(t("timetableEditor.ramadan.created"));
    onSaved();
  }

  return (
    <SheetForm
      form={form}
      title={t("timetableEditor.ramadan.title")}
      submitLabel={t("timetableEditor.ramadan.create")}
      onSave={saveTimetable}
    >
      <DateRangeFields />
      <ShiftFields label={t("timetableEditor.shift.title")} classSessions={classSessions} />
    </SheetForm>
  );
}
