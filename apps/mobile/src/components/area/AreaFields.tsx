import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/ui/Field";
import { PickerButton } from "@/components/ui/PickerButton";
import { Row } from "@/components/ui/Stack";
import { getLocalizedName, type Area } from "@/domain/area";
import { useGovernorates } from "@/hooks/area/use-governorates";
import { useLanguage } from "@/i18n/use-language";
import { AreaSheet, type AreaLevel } from "./AreaSheet";

interface AreaFieldsProps {
  value: Area;
  onChange: (area: Area) => void;
  /** A gym's address needs a district. A filter may leave either field open. */
  isRequired?: boolean;
  error?: string;
}

/** The governorate and district fields, which open the searchable area picker. */
export function AreaFields({
  value,
  onChange,
  isRequired = false,
  error,
}: AreaFieldsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openLevel, setOpenLevel] = useState<AreaLevel | null>(null);
  const governorate = useGovernorates().data?.find(({ id }) => id === value.governorate);
  const district = governorate?.districts.find(({ id }) => id === value.district);
  const noGovernorateText = t(isRequired ? "common.choose" : "explore.area.allOfEgypt");
  const noDistrictText = t(isRequired ? "common.choose" : "explore.area.anyDistrict");

  return (
    <Field label={t("explore.area.title")} error={error}>
      <Row gap="sm" align="stretch">
        <PickerButton
          fill
          label={t("explore.area.governorate")}
          valueText={governorate ? getLocalizedName(governorate, language) : noGovernorateText}
          isInvalid={error !== undefined && !governorate}
          onPress={() => setOpenLevel("governorate")}
        />
        <PickerButton
          fill
          label={t("explore.area.district")}
          valueText={district ? getLocalizedName(district, language) : noDistrictText}
          isInvalid={error !== undefined}
          onPress={() => setOpenLevel("district")}
        />
      </Row>
      {openLevel !== null && (
        <AreaSheet
          level={openLevel}
          value={value}
          isRequired={isRequired}
          onSelect={onChange}
          onClose={() => setOpenLevel(null)}
        />
      )}
    </Field>
  );
}
