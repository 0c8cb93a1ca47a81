import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { useDeadlineFormatter } from "@/hooks/visit/use-deadline-formatter";
import { useUnusedVisits } from "@/hooks/visit/use-visits";

export function VisitConfirmedNotice({ visitId }: { visitId: string }): ReactNode {
  const { t } = useTranslation();
  const formatDeadline = useDeadlineFormatter();
  const visit = useUnusedVisits().data?.find(({ id }) => id === visitId);
  return (
    <Notice
      icon="shield-checkmark"
      title={t("visit.confirmed")}
      message={visit && t("review.finishBy", { deadline: formatDeadline(visit.reviewDeadline) })}
    />
  );
}
