import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SheetForm } from "@/components/ui/SheetForm";
import { useToasts } from "@/context/toast-context";
import { createShiftSchema, type ShiftValues } from "@/domain/forms/timetable-forms";
import { getTimetable } from "@/domain/timetable";
import { useShiftRamadanTimetable } from "@/hooks/timetable-editor/use-timetable";
import type { Listing } from "@/types/api.generated";
import { ShiftFields } from "./ShiftFields";

interface RamadanShiftFormProps {
  listing: Listing;
  onSaved: () => void;
}

export function RamadanShiftForm({ listing, onSaved }: RamadanShiftFormProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const shift = useShiftRamadanTimetable(listing.id);
  // The server shifts only the version that was previewed, so a retry cannot move it twice.
  const [previewedListing] = useState(listing);
  const { timetableConfirmedAt } = previewedListing;
  const classSessions = getTimetable(previewedListing, "ramadan");
  const form = useForm({
    resolver: zodResolver(createShiftSchema(t, classSessions)),
    defaultValues: { shiftMin: 0 },
  });

  async function saveShift(values: ShiftValues): Promise<void> {
    if (values.shiftMin !== 0) {
      await shift.mutateAsync({ ...values, timetableConfirmedAt });
      showSuccess(t("timetableEditor.shift.saved"));
    }
    onSaved();
  }

  return (
    <SheetForm
      form={form}
      title={t("timetableEditor.shift.title")}
      submitLabel={t("common.save")}
      onSave={saveShift}
    >
      <ShiftFields label={t("timetableEditor.shift.ramadanOnly")} classSessions={classSessions} />
    </SheetForm>
  );
}
