import { useTranslation } from "react-i18next";
import { type ReportSubject, useOpenReport } from "@/context/report-context";

const ICONS = {
  gym: "flag-outline",
  coach: "flag-outline",
  review: "flag-outline",
  photo: "image-outline",
  reply: "chatbubble-outline",
  reviewer: "person-outline",
} as const;

interface ReportAction {
  icon: (typeof ICONS)[ReportSubject["kind"]];
  label: string;
  onPress: () => void;
}

type BuildReportAction = (kind: ReportSubject["kind"], targetId: string) => ReportAction;

export function useReportActionBuilder(): BuildReportAction {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  return (kind, targetId) => ({
    icon: ICONS[kind],
    label: t(`moderation.report.actions.${kind}`),
    onPress: () => openReport({ kind, targetId }),
  });
}
