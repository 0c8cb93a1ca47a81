import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { useFormatters } from "@/i18n/use-formatters";
import type { Visit } from "@/types/api.generated";
import { ScanMessage } from "./ScanMessage";

/** Confirms a visit that allows no review, and says why. */
export function RecordedVisitMessage({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toCairoTime } = useCurrentTime();
  const { formatDate, formatTime } = useFormatters();

  function getExplanation(): string {
    if (visit.isCoachAtGym) return t("review.errors.coach_cannot_review");
    if (visit.nextReviewAt === null) return t("review.errors.visit_already_used");
    const { date, minuteOfDay } = toCairoTime(visit.nextReviewAt);
    return t("visit.reviewAgain", {
      name: visit.gym.name,
      date: formatDate(date),
      time: formatTime(minuteOfDay),
    });
  }

  return (
    <ScanMessage
      gymId={visit.gym.id}
      tone="accent"
      icon="shield-checkmark"
      title={t("visit.confirmed")}
      message={getExplanation()}
    >
      <Button label={t("visit.backToGym")} onPress={navigation.goBack} />
    </ScanMessage>
  );
}
