import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { RatingLabel } from "@/components/rating/RatingLabel";
import { SaveGymButton } from "@/components/saved/SaveGymButton";
import { Divider } from "@/components/ui/Divider";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Skeleton } from "@/components/ui/Skeleton";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useAreaNames } from "@/hooks/area/use-governorates";
import { useFormatters } from "@/i18n/use-formatters";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { Gym, GymListItem } from "@/types/api.generated";
import { GymCover } from "./GymCover";
import { GymLiveBadge } from "./LiveBadge";
import { NextClassLine } from "./NextClassLine";
import { SportTags } from "./SportTags";

const COVER_HEIGHT = 166;

interface GymCardProps {
  gym: Gym & Partial<GymListItem>;
}

export const GymCard = memo(function GymCard({ gym }: GymCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDistance, formatList } = useFormatters();
  const areaText = formatList(useAreaNames(gym));
  const { matchingClassSessionIds, distanceM = null } = gym;

  return (
    <View>
      <ScalePressable
        onPress={() => navigation.navigate("GymDetail", { gymId: gym.id, matchingClassSessionIds })}
        style={styles.card}
      >
        <View style={styles.cover}>
          <GymCover photo={gym.photos[0]} sport={gym.sports[0]} />
          <View style={styles.badge}>
            <GymLiveBadge schedule={gym} />
          </View>
        </View>
        <View style={styles.body}>
          <View>
            <Row gap="md" align="flex-start">
              <Column fill>
                <Text variant="cardTitle" numberOfLines={2}>
                  {gym.name}
                </Text>
              </Column>
              <RatingLabel ratingAvg={gym.ratingAvg} ratingCount={gym.ratingCount} />
            </Row>
            <Text variant="caption" color="secondaryText">
              {distanceM === null ? areaText : `${areaText} · ${formatDistance(distanceM)}`}
            </Text>
          </View>
          <SportTags sports={gym.sports} />
          <Divider />
          <NextClassLine schedule={gym} classSessionIds={matchingClassSessionIds} />
        </View>
      </ScalePressable>
      {/* A sibling of the card, because screen readers skip a control inside another. */}
      <View style={styles.saveButton}>
        <SaveGymButton gym={gym} variant="overPhoto" />
      </View>
    </View>
  );
});

export function GymCardsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md">
      {[0, 1].map((index) => (
        <View key={index} style={styles.card}>
          <Skeleton height={COVER_HEIGHT} radius={0} />
          <View style={styles.body}>
            <Skeleton width="60%" height={18} />
            <Skeleton width="35%" height={12} />
            <Row gap="sm">
              <Skeleton width={64} height={25} />
              <Skeleton width={88} height={25} />
            </Row>
            <Divider />
            <Skeleton width="75%" height={14} />
          </View>
        </View>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: "hidden", borderRadius: RADIUS.card, backgroundColor: colors.surface },
  cover: { height: COVER_HEIGHT, backgroundColor: colors.input },
  saveButton: { position: "absolute", top: 10, end: 10 },
  badge: { padding: SPACING.md },
  body: { gap: 10, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
}));
