import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useDependencies } from "@/context/dependencies-context";
import { useToasts } from "@/context/toast-context";
import { describeClaimableCoach } from "@/domain/coach-links";
import { useAcceptInvitation, useDeclineInvitation } from "@/hooks/coach-profile/use-gym-coaches";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import { useFormatters } from "@/i18n/use-formatters";
import { SPACING } from "@/theme/metrics";
import type { ClaimableCoach, GymCoach } from "@/types/api.generated";
import { LinkErrorNotice } from "./LinkErrorNotice";
import { MergeSheet } from "./MergeSheet";

/** A coach's open invitation, for the gym's owner to answer. */
export function InvitationCard({ gymId, coach }: { gymId: string; coach: GymCoach }): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const navigation = useNavigation();
  const { showSuccess } = useToasts();
  const { haptics } = useDependencies();
  const runConfirmedAction = useConfirmedAction();
  const acceptMutation = useAcceptInvitation(gymId, coach.id);
  const declineMutation = useDeclineInvitation(gymId, coach.id);
  // A copy, so that a refetch cannot replace the claim while the owner is confirming it.
  const [coachToMerge, setCoachToMerge] = useState<ClaimableCoach | null>(null);
  const { name, claimedCoach } = coach;

  function acceptInvitation(claimedCoachId: string | null): void {
    setCoachToMerge(null);
    acceptMutation.mutateAsync({ claimedCoachId }).then(
      () => showSuccess(t("coachProfile.answer.accepted")),
      () => haptics.playOutcome("error"),
    );
  }

  function declineInvitation(): Promise<void> {
    return runConfirmedAction({
      title: t("coachProfile.answer.declineTitle", { name }),
      message: t("coachProfile.answer.declineMessage"),
      confirmLabel: t("coachProfile.answer.declineConfirm"),
      successMessage: t("coachProfile.answer.declined"),
      action: declineMutation.mutateAsync,
    });
  }

  return (
    <Card gap="xs" style={styles.card}>
      <ListRow
        leading={<Avatar name={name} photoUrl={coach.photo?.thumbnailUrl} />}
        title={name}
        subtitle={formatList(coach.sports.map((sport) => t(`common.sports.${sport}`)))}
        onPress={() => navigation.navigate("CoachDetail", { coachId: coach.id })}
      >
        {coach.experienceYears > 0 && (
          <Text variant="caption" color="secondaryText">
            {t("coach.experience", { count: coach.experienceYears })}
          </Text>
        )}
      </ListRow>
      <Column gap="md" style={styles.content}>
        {claimedCoach && (
          <Notice
            tone="neutral"
            icon="git-merge-outline"
            title={t("coachProfile.answer.claimTitle", { name: claimedCoach.name })}
            message={describeClaimableCoach(t, claimedCoach)}
          />
        )}
        <LinkErrorNotice error={acceptMutation.error} />
        <Row gap="sm">
          <Button
            variant="secondary"
            size="small"
            label={t("coachProfile.answer.decline")}
            accessibilityLabel={t("coachProfile.answer.declineLabel", { name })}
            isLoading={declineMutation.isPending}
            isDisabled={acceptMutation.isPending}
            onPress={declineInvitation}
            style={styles.button}
          />
          <Button
            size="small"
            label={t("coachProfile.answer.accept")}
            accessibilityLabel={t("coachProfile.answer.acceptLabel", { name })}
            isLoading={acceptMutation.isPending}
            isDisabled={declineMutation.isPending}
            onPress={() => (claimedCoach ? setCoachToMerge(claimedCoach) : acceptInvitation(null))}
            style={styles.button}
          />
        </Row>
      </Column>
      {coachToMerge && (
        <MergeSheet
          coach={coach}
          claimedCoach={coachToMerge}
          onAccept={acceptInvitation}
          onClose={() => setCoachToMerge(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row at the top brings its own padding.
  card: { padding: SPACING.xs },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  button: { flex: 1 },
});
