import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuButton } from "@/components/ui/MenuButton";
import { useReportActionBuilder } from "@/hooks/moderation/use-report-action-builder";
import type { Coach } from "@/types/api.generated";

export function CoachMenu({ coach }: { coach: Coach }): ReactNode {
  const { t } = useTranslation();
  const buildReportAction = useReportActionBuilder();
  return (
    <MenuButton
      variant="filled"
      label={t("moderation.coachMenu", { name: coach.name })}
      title={coach.name}
      actions={[
        buildReportAction("coach", coach.id),
        ...(coach.photo ? [buildReportAction("photo", coach.photo.id)] : []),
      ]}
    />
  );
}
