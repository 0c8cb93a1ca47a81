import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GymRow } from "@/components/gym/GymRow";
import { hasOpenInvitation } from "@/domain/coach-links";
import { useLeaveGym, useWithdrawInvitation } from "@/hooks/coach-profile/use-coach-invitations";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import type { LinkedGym } from "@/types/api.generated";
import { InvitationSheet } from "./InvitationSheet";
import { LinkMenu } from "./LinkMenu";
import { LinkStatus } from "./LinkStatus";

/** One of the coach's gyms, with the actions that its status allows. */
export function LinkedGymRow({ gym }: { gym: LinkedGym }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmedAction = useConfirmedAction();
  const withdrawMutation = useWithdrawInvitation(gym.id);
  const leaveMutation = useLeaveGym(gym.id);
  const [isClaiming, setIsClaiming] = useState(false);

  function withdrawInvitation(): Promise<void> {
    return runConfirmedAction({
      title: t("coachProfile.gyms.withdrawTitle"),
      message: t("coachProfile.gyms.withdrawMessage", { name: gym.name }),
      confirmLabel: t("coachProfile.gyms.withdrawConfirm"),
      successMessage: t("coachProfile.gyms.withdrawn"),
      action: withdrawMutation.mutateAsync,
    });
  }

  function leaveGym(): Promise<void> {
    const message = t("coachProfile.gyms.leaveMessage");
    return runConfirmedAction({
      title: t("coachProfile.gyms.leaveTitle", { name: gym.name }),
      message:
        gym.classCount > 0
          ? t("coachProfile.unassignedClasses", { count: gym.classCount, message })
          : message,
      confirmLabel: t("coachProfile.gyms.leave"),
      successMessage: t("coachProfile.gyms.left"),
      action: leaveMutation.mutateAsync,
    });
  }

  const menu = (
    <LinkMenu
      name={gym.name}
      isBusy={withdrawMutation.isPending || leaveMutation.isPending}
      actions={[
        gym.isPublic && {
          icon: "eye-outline",
          label: t("coachProfile.gyms.view"),
          onPress: () => navigation.navigate("GymDetail", { gymId: gym.id }),
        },
        gym.isPublic &&
          !gym.claimedCoach && {
            icon: "git-merge-outline",
            label: t("coachProfile.gyms.claim"),
            onPress: () => setIsClaiming(true),
          },
        hasOpenInvitation(gym) && {
          icon: "arrow-undo-outline",
          label: t(`coachProfile.gyms.withdraw.${gym.status}`),
          onPress: withdrawInvitation,
          isDestructive: true,
        },
        gym.status === "active" && {
          icon: "log-out-outline",
          label: t("coachProfile.gyms.leave"),
          onPress: leaveGym,
          isDestructive: true,
        },
      ]}
    />
  );

  return (
    <>
      <GymRow gym={gym} trailing={menu}>
        <LinkStatus gym={gym} />
      </GymRow>
      {isClaiming && (
        <InvitationSheet gym={gym} purpose="claim" onClose={() => setIsClaiming(false)} />
      )}
    </>
  );
}
