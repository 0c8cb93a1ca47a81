import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GymThumbnail } from "@/components/gym/GymThumbnail";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Skeleton } from "@/components/ui/Skeleton";
import { Column, Row } from "@/components/ui/Stack";
import { Tag, TagGroup } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { countMinutesUntil } from "@/domain/now-sections";
import { useAreaNames } from "@/hooks/area/use-governorates";
import { useFormatters } from "@/i18n/use-formatters";
import type { ScheduledClass } from "@/types/api.generated";

const THUMBNAIL_SIZE = 72;

interface ScheduledClassProps {
  scheduledClass: ScheduledClass;
}

export const ScheduledClassCard = memo(function ScheduledClassCard({
  scheduledClass,
}: ScheduledClassProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDetails } = useFormatters();
  const { id, gym } = scheduledClass;
  const [areaName] = useAreaNames(gym);

  return (
    <ScalePressable
      onPress={() =>
        navigation.navigate("GymDetail", { gymId: gym.id, matchingClassSessionIds: [id] })
      }
    >
      <Card>
        <Row gap="md" align="flex-start">
          <GymThumbnail photo={gym.photo} sport={scheduledClass.sport} size={THUMBNAIL_SIZE} />
          <Column fill gap="xs">
            <Column>
              <Text variant="cardTitle" numberOfLines={2}>
                {scheduledClass.title}
              </Text>
              <Text variant="caption" color="secondaryText" numberOfLines={2}>
                {formatDetails([gym.name, areaName])}
              </Text>
            </Column>
            <TagGroup>
              <Tag label={t(`common.levels.${scheduledClass.level}`)} />
              {scheduledClass.isWomenOnly && <Tag label={t("common.womenOnly")} />}
              {scheduledClass.isForKids && <Tag label={t("common.forKids")} />}
            </TagGroup>
          </Column>
        </Row>
        <ClassTiming scheduledClass={scheduledClass} />
      </Card>
    </ScalePressable>
  );
});

function ClassTiming({ scheduledClass }: ScheduledClassProps): ReactNode {
  const { date, startMin, endMin, priceEgp } = scheduledClass;
  const { t } = useTranslation();
  const { formatDetails, formatDuration, formatPrice, formatTimeRange } = useFormatters();
  const { now } = useCurrentTime();
  const minutesUntilStart = countMinutesUntil(date, startMin, now);
  const hasStarted = minutesUntilStart <= 0;

  return (
    <Column gap="sm">
      {hasStarted && <ProgressBar fraction={-minutesUntilStart / (endMin - startMin)} />}
      <Row gap="sm" align="flex-start">
        <Column fill>
          <Text variant="caption" color="secondaryText">
            {formatDetails([
              formatTimeRange(startMin, endMin),
              priceEgp !== null && formatPrice(scheduledClass),
            ])}
          </Text>
        </Column>
        <Text variant="caption" weight="semibold" color="accent">
          {hasStarted
            ? t("now.timeLeft", { duration: formatDuration(countMinutesUntil(date, endMin, now)) })
            : t("now.startsIn", { duration: formatDuration(minutesUntilStart) })}
        </Text>
      </Row>
    </Column>
  );
}

export function ScheduledClassesSkeleton(): ReactNode {
  return (
    <Column gap="md">
      {[0, 1, 2, 3].map((index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
            <Column fill gap="sm">
              <Skeleton width="60%" height={16} />
              <Skeleton width="75%" height={12} />
              <Skeleton width="30%" height={24} />
            </Column>
          </Row>
          <Skeleton width="65%" height={14} />
        </Card>
      ))}
    </Column>
  );
}
