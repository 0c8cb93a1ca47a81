import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GymRow } from "@/components/gym/GymRow";
import { RatingLabel } from "@/components/rating/RatingLabel";
import { Avatar } from "@/components/ui/Avatar";
import { Section } from "@/components/ui/Section";
import { RowsSkeleton, Skeleton } from "@/components/ui/Skeleton";
import { Column, Row } from "@/components/ui/Stack";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { Coach, CoachGym } from "@/types/api.generated";
import { CoachClasses } from "./CoachClasses";

/** Everything on a coach's page above the reviews. */
export function CoachOverview({ coach }: { coach: Coach }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openGym({ id: gymId, classSessions }: CoachGym): void {
    const matchingClassSessionIds = classSessions.map(({ id }) => id);
    navigation.navigate("GymDetail", { gymId, matchingClassSessionIds });
  }

  return (
    <Column gap="xxl" style={styles.overview}>
      <Column gap="sm" align="center">
        <Avatar name={coach.name} photoUrl={coach.photo?.thumbnailUrl} size="large" />
        <Text role="heading" variant="title" align="center">
          {coach.name}
        </Text>
        <RatingLabel ratingAvg={coach.ratingAvg} ratingCount={coach.ratingCount} isDetailed />
        <Row gap="sm" justify="center" wrap>
          {coach.experienceYears > 0 && (
            <Tag
              tone="accent"
              icon="ribbon-outline"
              label={t("coach.experience", { count: coach.experienceYears })}
            />
          )}
          {coach.sports.map((sport) => (
            <Tag key={sport} label={t(`common.sports.${sport}`)} />
          ))}
        </Row>
      </Column>
      {coach.bio !== "" && (
        <Section title={t("coach.about")}>
          <Text color="secondaryText" align="script">
            {coach.bio}
          </Text>
        </Section>
      )}
      {coach.gyms.length > 0 && (
        <Section title={t("coach.gyms")}>
          <Column gap="sm">
            {coach.gyms.map((gym) => (
              <GymRow key={gym.id} gym={gym} onPress={() => openGym(gym)} />
            ))}
          </Column>
        </Section>
      )}
      <CoachClasses gyms={coach.gyms} />
      <Section title={t("gym.reviews.title")} />
    </Column>
  );
}

export function CoachOverviewSkeleton(): ReactNode {
  return (
    <Column gap="xxl">
      <Column gap="md" align="center">
        <Skeleton width={104} height={104} radius={RADIUS.pill} />
        <Skeleton width="55%" height={30} />
        <Skeleton width="40%" height={14} />
      </Column>
      <RowsSkeleton rowCount={3} />
    </Column>
  );
}

const styles = StyleSheet.create({ overview: { paddingBottom: SPACING.md } });
