import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pulse } from "@/components/ui/Pulse";
import { Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { hasLiveClass, type GymSchedule } from "@/domain/timetable";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS } from "@/theme/metrics";

export function LiveBadge(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row style={styles.badge}>
      <Pulse style={styles.dot} />
      <Text variant="caption" weight="medium" color="onLive">
        {t("gym.liveNow")}
      </Text>
    </Row>
  );
}

/** Shows the badge while any class of the gym is running. */
export function GymLiveBadge({ schedule }: { schedule: GymSchedule }): ReactNode {
  const { now } = useCurrentTime();
  return hasLiveClass(schedule, now) && <LiveBadge />;
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignSelf: "flex-start",
    minHeight: 25,
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.live,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.onLive },
}));
