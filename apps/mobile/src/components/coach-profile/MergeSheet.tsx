import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { describeClaimableCoach } from "@/domain/coach-links";
import { SPACING } from "@/theme/metrics";
import type { ClaimableCoach, GymCoach } from "@/types/api.generated";

interface MergeSheetProps {
  coach: GymCoach;
  claimedCoach: ClaimableCoach;
  /** `claimedCoachId` is null when the owner accepts the coach without the merge. */
  onAccept: (claimedCoachId: string | null) => void;
  onClose: () => void;
}

/** Says what a merge does before the owner accepts an invitation with "This is me". */
export function MergeSheet({ coach, claimedCoach, onAccept, onClose }: MergeSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet onClose={onClose}>
      <SheetLayout
        title={t("coachProfile.answer.mergeTitle")}
        footer={
          <>
            <Button
              label={t("coachProfile.answer.merge")}
              onPress={() => onAccept(claimedCoach.id)}
            />
            {coach.status === "invited" && (
              <Button
                variant="secondary"
                label={t("coachProfile.answer.keepSeparate")}
                onPress={() => onAccept(null)}
              />
            )}
          </>
        }
      >
        <Row gap="sm" align="flex-start">
          <MergeSide name={claimedCoach.name} caption={describeClaimableCoach(t, claimedCoach)} />
          <View style={styles.arrow}>
            <Icon name="arrow-forward" size={24} color="secondaryText" />
          </View>
          <MergeSide
            name={coach.name}
            photoUrl={coach.photo?.thumbnailUrl}
            caption={t("coachProfile.team.withAccount.label")}
          />
        </Row>
        <Text color="secondaryText">{t("coachProfile.answer.mergeMessage")}</Text>
      </SheetLayout>
    </Sheet>
  );
}

interface MergeSideProps {
  name: string;
  photoUrl?: string;
  caption: string;
}

function MergeSide({ name, photoUrl, caption }: MergeSideProps): ReactNode {
  return (
    <Column fill gap="xs" align="center">
      <Avatar name={name} photoUrl={photoUrl} size="medium" />
      <Text weight="semibold" align="center" numberOfLines={3}>
        {name}
      </Text>
      <Text variant="caption" color="secondaryText" align="center">
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ arrow: { paddingTop: SPACING.xl } });
