import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SportTags } from "@/components/gym/SportTags";
import { RatingLabel } from "@/components/rating/RatingLabel";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { CoachProfile } from "@/types/api.generated";

export function CoachProfileCard({ profile }: { profile: CoachProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <Row gap="lg">
        <Avatar name={profile.name} photoUrl={profile.photo?.thumbnailUrl} size="medium" />
        <Column fill>
          <Text role="heading" variant="section">
            {profile.name}
          </Text>
          {profile.experienceYears > 0 && (
            <Text variant="caption" color="secondaryText">
              {t("coach.experience", { count: profile.experienceYears })}
            </Text>
          )}
          <RatingLabel ratingAvg={profile.ratingAvg} ratingCount={profile.ratingCount} />
        </Column>
      </Row>
      <SportTags sports={profile.sports} />
      {profile.bio !== "" && (
        <Text color="secondaryText" align="script" numberOfLines={2}>
          {profile.bio}
        </Text>
      )}
      <Button
        variant="secondary"
        size="small"
        icon="pencil"
        label={t("coachProfile.editor.editTitle")}
        onPress={() => navigation.navigate("CoachProfileEditor")}
      />
    </Card>
  );
}
