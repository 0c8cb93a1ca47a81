import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AddCoachSheet } from "@/components/coach-profile/AddCoachSheet";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { PickerButton } from "@/components/ui/PickerButton";
import type { ClassFormValues } from "@/domain/forms/class-form";
import type { Listing } from "@/types/api.generated";

/** The coach of the enclosing class form, with a button that adds a coach by name. */
export function ClassCoachField({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ClassFormValues, "coachId">({ name: "coachId" });
  const [openSheet, setOpenSheet] = useState<"options" | "newCoach" | null>(null);

  const label = t("timetableEditor.classForm.coach");
  const options = [{ id: null, name: t("timetableEditor.classForm.noCoach") }, ...listing.coaches];

  return (
    <Field error={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={options.find(({ id }) => id === field.value)?.name ?? t("common.choose")}
        isInvalid={fieldState.invalid}
        onPress={() => setOpenSheet("options")}
      />
      {openSheet === "options" && (
        <OptionSheet
          title={label}
          options={options.map(({ id, name }) => ({ value: id, label: name }))}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setOpenSheet(null)}
          footer={
            <Button
              variant="secondary"
              size="medium"
              icon="person-add-outline"
              label={t("timetableEditor.classForm.addCoach")}
              onPress={() => setOpenSheet("newCoach")}
            />
          }
        />
      )}
      {openSheet === "newCoach" && (
        <AddCoachSheet
          gymId={listing.id}
          onAdded={field.onChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Field>
  );
}
