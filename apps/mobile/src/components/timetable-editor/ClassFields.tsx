import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { FormTextField } from "@/components/ui/FormTextField";
import { Select } from "@/components/ui/Select";
import { Column, Row } from "@/components/ui/Stack";
import type { ClassFormValues } from "@/domain/forms/class-form";
import { LEVELS } from "@/domain/sports";
import { useIsNarrow } from "@/hooks/ui/use-is-narrow";
import type { Listing } from "@/types/api.generated";
import { ClassCoachField } from "./ClassCoachField";
import { ClassPriceFields } from "./ClassPriceFields";
import { ClassTimeFields } from "./ClassTimeFields";

interface ClassFieldsProps {
  listing: Listing;
  /** The controls for the days, which differ between adding and editing. */
  children: ReactNode;
}

/** Every field of the enclosing class form. */
export function ClassFields({ listing, children }: ClassFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ClassFormValues>();
  const { field: sport, fieldState: sportState } = useController({ control, name: "sport" });
  const { field: level } = useController({ control, name: "level" });
  const { field: womenOnly } = useController({ control, name: "isWomenOnly" });
  const { field: forKids } = useController({ control, name: "isForKids" });
  const isNarrow = useIsNarrow();
  const SelectGroup = isNarrow ? Column : Row;

  return (
    <>
      <Column gap="sm">
        <FormTextField
          control={control}
          name="title"
          label={t("timetableEditor.classForm.title")}
          placeholder={t("timetableEditor.classForm.titlePlaceholder")}
          enterKeyHint="done"
          selectTextOnFocus
        />
        <Field error={sportState.error?.message}>
          <SelectGroup gap="sm">
            <Select
              fill={!isNarrow}
              label={t("timetableEditor.classForm.sport")}
              options={listing.sports.map((value) => ({
                value,
                label: t(`common.sports.${value}`),
              }))}
              isInvalid={sportState.invalid}
              value={sport.value}
              onChange={sport.onChange}
            />
            <Select
              fill={!isNarrow}
              label={t("timetableEditor.classForm.level")}
              options={LEVELS.map((value) => ({ value, label: t(`common.levels.${value}`) }))}
              value={level.value}
              onChange={level.onChange}
            />
          </SelectGroup>
        </Field>
      </Column>
      <Column gap="sm">
        {children}
        <ClassTimeFields />
        <ClassCoachField listing={listing} />
      </Column>
      <ClassPriceFields />
      <Field label={t("timetableEditor.classForm.audience")}>
        <ChipGroup>
          <Chip
            label={t("common.womenOnly")}
            isSelected={womenOnly.value}
            onPress={() => womenOnly.onChange(!womenOnly.value)}
          />
          <Chip
            label={t("common.forKids")}
            isSelected={forKids.value}
            onPress={() => forKids.onChange(!forKids.value)}
          />
        </ChipGroup>
      </Field>
    </>
  );
}
