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

  if (!occurrence) {
    const closure = findClosure(schedule, now.date);
    return (
      <Row gap="sm">
        <Icon name="time-outline" size={18} color="secondaryText" />
        <Column fill>
          <Text variant="caption" color="secondaryText">
            {closure
              ? t("gym.closedUntil", { date: formatDate(closure.endDate) })
              : t("gym.noUpcomingClass")}
          </Text>
        </Column>
      </Row>
    );
  }

  const { classSession, date } = occurrence;
  const timeText = isLive(occurrence, now)
    ? t("gym.liveClass", { time: formatTime(classSession.endMin) })
    : t("gym.nextClass", {
        day: formatRelativeDate(date, now.date),
        time: formatTime(classSession.startMin),
      });
  return (
    <Row gap="sm">
      <Icon name="time-outline" size={18} color="accent" />
      <Column fill>
        <Text variant="caption" weight="medium" numberOfLines={1}>
          {classSession.title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {timeText}
        </Text>
      </Column>
      <Text variant="caption" weight="semibold">
        {formatPrice(classSession)}
      </Text>
    </Row>
  );
}
