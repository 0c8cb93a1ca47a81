import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { getYear } from "@/domain/calendar-date";
import { countDays } from "@/domain/timetable-dates";
import { useDeleteClosure } from "@/hooks/timetable-editor/use-timetable";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import { useFormatters } from "@/i18n/use-formatters";
import type { GymClosure } from "@/types/api.generated";

interface ClosureRowProps {
  closure: GymClosure;
  today: string;
}

export function ClosureRow({ closure, today }: ClosureRowProps): ReactNode {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const { formatDateRange, formatDetails } = useFormatters();
  const deletion = useDeleteClosure(closure.id);
  const dates = formatDateRange(closure.startDate, closure.endDate);
  const year = getYear(closure.startDate);
  const hasStarted = closure.startDate <= today;

  function removeClosure(): Promise<void> {
    return runConfirmedAction({
      title: t("timetableEditor.closures.removeTitle"),
      message: t("timetableEditor.closures.removeMessage", { dates }),
      confirmLabel: t("timetableEditor.remove"),
      successMessage: t("timetableEditor.closures.removed"),
      action: deletion.mutateAsync,
    });
  }

  return (
    <ListRow
      leading={<IconTile icon="lock-closed-outline" tone={hasStarted ? "warning" : "neutral"} />}
      title={dates}
      subtitle={formatDetails([
        year > getYear(today) && String(year),
        t("timetableEditor.dates.dayCount", { count: countDays(closure) }),
        closure.note,
      ])}
      trailing={
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="secondaryText"
          label={t("timetableEditor.closures.remove", { dates })}
          isDisabled={deletion.isPending}
          onPress={removeClosure}
        />
      }
    >
      {hasStarted && (
        <Text variant="caption" weight="semibold" color="warning">
          {t("timetableEditor.closures.closedNow")}
        </Text>
      )}
    </ListRow>
  );
}
