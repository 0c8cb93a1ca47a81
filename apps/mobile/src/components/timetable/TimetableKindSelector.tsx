import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { TimetableKind } from "@/types/api.generated";

interface TimetableKindSelectorProps {
  value: TimetableKind;
  onChange: (timetableKind: TimetableKind) => void;
}

export function TimetableKindSelector(props: TimetableKindSelectorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t("gym.timetable.title")}
      options={[
        { value: "regular", label: t("gym.timetable.kinds.regular") },
        { value: "ramadan", label: t("gym.timetable.kinds.ramadan") },
      ]}
    />
  );
}
