import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { ReportGymLink } from "@/components/moderation/ReportGymLink";
import { Section } from "@/components/ui/Section";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useViewEvent } from "@/hooks/gym/use-view-event";
import { useRefreshControl, type Refetch } from "@/hooks/ui/use-refresh-control";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";
import type { Gym } from "@/types/api.generated";
import { GymCoachList } from "./GymCoachList";
import { GymContactFooter } from "./GymContactFooter";
import { GymDetailHeader } from "./GymDetailHeader";
import { GymHero, HERO_HEIGHT } from "./GymHero";
import { GymOverview } from "./GymOverview";
import { GymReviewSection } from "./GymReviewSection";
import { GymTimetable } from "./GymTimetable";

/** The scroll offset at which the header would start to overlap the badges and the name. */
const OPAQUE_HEADER_OFFSET = HERO_HEIGHT / 2;

interface GymDetailContentProps {
  gym: Gym;
  matchingClassSessionIds?: readonly string[];
  onRefresh: Refetch;
}

export function GymDetailContent({
  gym,
  matchingClassSessionIds,
  onRefresh,
}: GymDetailContentProps): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  const [isHeaderOverPhoto, setIsHeaderOverPhoto] = useState(true);
  useViewEvent(gym.id);

  return (
    <Column fill>
      <GymDetailHeader gym={gym} isOverPhoto={isHeaderOverPhoto} />
      <ScrollView
        onScroll={({ nativeEvent }) => {
          // A screen that another one covers can report a height and an offset of 0.
          if (nativeEvent.layoutMeasurement.height === 0) return;
          setIsHeaderOverPhoto(nativeEvent.contentOffset.y < OPAQUE_HEADER_OFFSET);
        }}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
      >
        <GymHero gym={gym} />
        <Column gap="xxl" style={styles.sections}>
          <GymOverview gym={gym} />
          <GymTimetable gym={gym} matchingClassSessionIds={matchingClassSessionIds} />
          {gym.description !== "" && (
            <Section title={t("gym.about")}>
              <Text color="secondaryText" align="script">
                {gym.description}
              </Text>
            </Section>
          )}
          <GymCoachList coaches={gym.coaches} />
          <GymReviewSection gym={gym} />
          <ReportGymLink gymId={gym.id} />
        </Column>
      </ScrollView>
      <GymContactFooter gym={gym} />
    </Column>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.xl },
});
