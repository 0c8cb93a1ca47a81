import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/Avatar";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useToasts } from "@/context/toast-context";
import { useRemoveGymCoach, useRenameCoach } from "@/hooks/coach-profile/use-gym-coaches";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import { useFormatters } from "@/i18n/use-formatters";
import type { CoachNameInput, GymCoach } from "@/types/api.generated";
import { CoachNameForm } from "./CoachNameForm";
import { LinkMenu } from "./LinkMenu";

/** An active coach as the gym's owner sees them. */
export function GymCoachRow({ gymId, coach }: { gymId: string; coach: GymCoach }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatters();
  const navigation = useNavigation();
  const { showSuccess } = useToasts();
  const runConfirmedAction = useConfirmedAction();
  const renameMutation = useRenameCoach(gymId, coach.id);
  const removeMutation = useRemoveGymCoach(gymId, coach.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const coachKind = coach.hasAccount ? "withAccount" : "addedByName";

  async function renameCoach(input: CoachNameInput): Promise<void> {
    await renameMutation.mutateAsync(input);
    showSuccess(t("coachProfile.nameForm.renamed"));
    setIsRenaming(false);
  }

  function removeCoach(): Promise<void> {
    const message = t(`coachProfile.team.${coachKind}.removeMessage`);
    return runConfirmedAction({
      title: t("coachProfile.team.removeTitle", { name: coach.name }),
      message:
        coach.classCount > 0
          ? t("coachProfile.unassignedClasses", { count: coach.classCount, message })
          : message,
      confirmLabel: t("coachProfile.team.removeConfirm"),
      successMessage: t("coachProfile.team.removed"),
      action: removeMutation.mutateAsync,
    });
  }

  const menu = (
    <LinkMenu
      name={coach.name}
      isBusy={removeMutation.isPending}
      actions={[
        coach.hasAccount && {
          icon: "eye-outline",
          label: t("coachProfile.team.viewProfile"),
          onPress: () => navigation.navigate("CoachDetail", { coachId: coach.id }),
        },
        !coach.hasAccount && {
          icon: "pencil-outline",
          label: t("coachProfile.team.rename"),
          onPress: () => setIsRenaming(true),
        },
        {
          icon: "person-remove-outline",
          label: t("coachProfile.team.remove"),
          onPress: removeCoach,
          isDestructive: true,
        },
      ]}
    />
  );

  return (
    <>
      <ListRow
        leading={<Avatar name={coach.name} photoUrl={coach.photo?.thumbnailUrl} />}
        title={coach.name}
        subtitle={formatDetails([
          t(`coachProfile.team.${coachKind}.label`),
          coach.classCount > 0 && t("coachProfile.classCount", { count: coach.classCount }),
        ])}
        trailing={menu}
      />
      {isRenaming && (
        <Sheet onClose={() => setIsRenaming(false)}>
          <CoachNameForm
            title={t("coachProfile.team.rename")}
            submitLabel={t("common.save")}
            initialName={coach.name}
            onSave={renameCoach}
          />
        </Sheet>
      )}
    </>
  );
}
