import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useFormatters } from "@/i18n/use-formatters";

const overlapErrorSchema = z.object({
  code: z.literal("coach_merge_overlap"),
  params: z.object({
    timetableKind: z.enum(["regular", "ramadan"]),
    dayOfWeek: z.number(),
    title: z.string(),
    startMin: z.number(),
    otherTitle: z.string(),
    otherStartMin: z.number(),
  }),
});

/** An `ErrorNotice` that also names the two classes whose overlap refused a merge. */
export function LinkErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday, formatTime } = useFormatters();
  const overlap = overlapErrorSchema.safeParse(error).data?.params;
  useAnnouncement(overlap && t("coachProfile.overlap.title"));

  if (!overlap) return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={t("coachProfile.overlap.title")}
      message={t(`coachProfile.overlap.${overlap.timetableKind}`, {
        day: formatWeekday(overlap.dayOfWeek),
        title: overlap.title,
        time: formatTime(overlap.startMin),
        otherTitle: overlap.otherTitle,
        otherTime: formatTime(overlap.otherStartMin),
      })}
    />
  );
}
