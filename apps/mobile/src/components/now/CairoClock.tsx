import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/Text";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { useFormatters } from "@/i18n/use-formatters";

export function CairoClock(): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatters();
  const { now } = useCurrentTime();
  return (
    <Text variant="caption" color="secondaryText">
      {t("now.clock", { day: formatWeekday(now.dayOfWeek), time: formatTime(now.minuteOfDay) })}
    </Text>
  );
}
