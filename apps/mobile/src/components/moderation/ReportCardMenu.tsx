import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuButton, type MenuAction } from "@/components/ui/MenuButton";
import type { ReportedContent } from "@/types/api.generated";
import type { Sanction } from "./SanctionForm";

interface ReportCardMenuProps {
  content: ReportedContent;
  onSanction: (sanction: Sanction) => void;
}

export function ReportCardMenu({
  content: { author, gym, coach },
  onSanction,
}: ReportCardMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = author.displayName ?? t("moderation.unnamedUser");
  const actions: MenuAction[] = [];

  if (gym?.isPublic) {
    actions.push({
      icon: "storefront-outline",
      label: t("moderation.queue.openGym"),
      onPress: () => navigation.navigate("GymDetail", { gymId: gym.id }),
    });
  }
  if (coach) {
    actions.push({
      icon: "person-outline",
      label: t("moderation.queue.openCoach"),
      onPress: () => navigation.navigate("CoachDetail", { coachId: coach.id }),
    });
  }
  if (gym && !gym.isSuspended) {
    actions.push({
      icon: "pause-circle-outline",
      label: t("moderation.suspend.label", { name: gym.name }),
      isDestructive: true,
      onPress: () => onSanction({ kind: "suspend", id: gym.id, name: gym.name }),
    });
  }
  if (!author.isBanned && !author.isModerator) {
    actions.push({
      icon: "ban-outline",
      label: t("moderation.ban.label", { name }),
      isDestructive: true,
      onPress: () => onSanction({ kind: "ban", id: author.id, name }),
    });
  }

  if (actions.length === 0) return null;
  const title = t("moderation.queue.moreActions");
  return <MenuButton label={title} title={title} actions={actions} />;
}
