import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GymThumbnail } from "@/components/gym/GymThumbnail";
import { GymLiveBadge } from "@/components/gym/LiveBadge";
import { NextClassLine } from "@/components/gym/NextClassLine";
import { RatingLabel } from "@/components/rating/RatingLabel";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { GymSearch } from "@/domain/gym-filters";
import { useAreaNames } from "@/hooks/area/use-governorates";
import { useGym, useMatchingClassSessionIds } from "@/hooks/gym/use-gyms";
import { useFormatters } from "@/i18n/use-formatters";
import type { Gym, GymMarker } from "@/types/api.generated";

interface SelectedGymCardProps {
  marker: GymMarker;
  search: GymSearch;
}

/** The card over the map for the gym whose pin was pressed. */
export function SelectedGymCard({ marker, search }: SelectedGymCardProps): ReactNode {
  const { t } = useTranslation();
  const { data: gym, error, refetch } = useGym(marker.id);
  const matchingClassSessionIds = useMatchingClassSessionIds(search, marker);
  if (gym) return <CompactGymCard gym={gym} matchingClassSessionIds={matchingClassSessionIds} />;
  if (!error) return <RowsSkeleton rowCount={1} hasParagraph />;
  return (
    <Card>
      <ErrorNotice error={error} />
      <Button variant="secondary" size="medium" label={t("common.retry")} onPress={refetch} />
    </Card>
  );
}

interface CompactGymCardProps {
  gym: Gym;
  matchingClassSessionIds: string[] | undefined;
}

function CompactGymCard({ gym, matchingClassSessionIds }: CompactGymCardProps): ReactNode {
  const navigation = useNavigation();
  const areaText = useFormatters().formatList(useAreaNames(gym));
  return (
    <ScalePressable
      onPress={() => navigation.navigate("GymDetail", { gymId: gym.id, matchingClassSessionIds })}
    >
      <Card>
        <Row gap="md">
          <GymThumbnail photo={gym.photos[0]} sport={gym.sports[0]} size={76} />
          <Column fill gap="xs">
            <Text variant="cardTitle" numberOfLines={1}>
              {gym.name}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {areaText}
            </Text>
            <Row gap="sm" wrap>
              <RatingLabel ratingAvg={gym.ratingAvg} ratingCount={gym.ratingCount} />
              <GymLiveBadge schedule={gym} />
            </Row>
          </Column>
        </Row>
        <Divider />
        <NextClassLine schedule={gym} classSessionIds={matchingClassSessionIds} />
      </Card>
    </ScalePressable>
  );
}
