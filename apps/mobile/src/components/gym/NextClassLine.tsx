import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { findClosure, findCurrentOrNextClass, isLive, type GymSchedule } from "@/domain/timetable";
import { useFormatters } from "@/i18n/use-formatters";

interface NextClassLineProps {
  schedule: GymSchedule;
  /** Restricts the line to the classes that matched the filters. */
  classSessionIds?: readonly string[];
}

/** The class that is running or comes next, with its price. */
export function NextClassLine({ schedule, classSessionIds }: NextClassLineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPrice, formatRelativeDate, formatTime } = useFormatters();
  const { now } = useCurrentTime();
  const occurrence = findCurrentOrNextClass(schedule, now, classSessionIds);

  function describeOccurrence(): string {
    if (!occurrence) {
      const closure = findClosure(schedule, now.date);
      return closure
        ? t("gym.closedUntil", { date: formatDate(closure.endDate) })
        : t("gym.noUpcomingClass");
    }
    const { title, startMin, endMin } = occurrence.classSession;
    if (isLive(occurrence, now)) return t("gym.liveClass", { title, time: formatTime(endMin) });
    const day = formatRelativeDate(occurrence.date, now.date);
    return t("gym.nextClass", { title, day, time: formatTime(startMin) });
  }

  return (
    <Row gap="sm">
      <Icon name="time-outline" size={16} color={occurrence ? "accent" : "secondaryText"} />
      <Column fill>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {describeOccurrence()}
        </Text>
      </Column>
      {occurrence && (
        <Text variant="caption" weight="semibold">
          {formatPrice(occurrence.classSession)}
        </Text>
      )}
    </Row>
  );
}
