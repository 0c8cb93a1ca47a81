import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { RowsSkeleton, Skeleton } from "@/components/ui/Skeleton";
import { Column } from "@/components/ui/Stack";
import type { CoachProfile } from "@/types/api.generated";
import { CoachProfileCard } from "./CoachProfileCard";
import { LinkedGymRow } from "./LinkedGymRow";

export function CoachProfileOverview({ profile }: { profile: CoachProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <CoachProfileCard profile={profile} />
      <Section variant="quiet" title={t("coachProfile.gyms.title")}>
        {profile.gyms.map((gym) => (
          <LinkedGymRow key={gym.id} gym={gym} />
        ))}
        {profile.gyms.length === 0 && (
          <Notice
            icon="location-outline"
            title={t("coachProfile.gyms.emptyTitle")}
            message={t("coachProfile.gyms.emptyMessage")}
          />
        )}
      </Section>
      <Section variant="quiet" title={t("coachProfile.pageSection")}>
        <ListRow
          leading={<IconTile icon="eye-outline" />}
          title={t("coachProfile.publicPage")}
          subtitle={t("coachProfile.publicPageHint")}
          onPress={() => navigation.navigate("CoachDetail", { coachId: profile.id })}
        />
        <ListRow
          leading={<IconTile icon="chatbubbles-outline" />}
          title={t("coachProfile.reviews")}
          subtitle={t("coachProfile.reviewsHint")}
          onPress={() => navigation.navigate("CoachProfileReviews")}
        />
      </Section>
    </>
  );
}

export function CoachProfileSkeleton(): ReactNode {
  return (
    <Column gap="xl">
      <RowsSkeleton rowCount={1} hasParagraph />
      <Skeleton width="25%" height={16} />
      <RowsSkeleton rowCount={3} />
    </Column>
  );
}
