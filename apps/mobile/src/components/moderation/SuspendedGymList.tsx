import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GymThumbnail } from "@/components/gym/GymThumbnail";
import { Notice } from "@/components/ui/Notice";
import { useSuspendedGyms } from "@/hooks/moderation/use-moderation-lists";
import type { SuspendedGym } from "@/types/api.generated";
import { ModerationList } from "./ModerationList";
import { SanctionCard } from "./SanctionCard";

export function SuspendedGymList(): ReactNode {
  return <ModerationList name="suspendedGyms" query={useSuspendedGyms()} renderItem={renderGym} />;
}

function renderGym({ item }: { item: SuspendedGym }): ReactElement {
  return <SuspendedGymCard key={item.id} gym={item} />;
}

function SuspendedGymCard({ gym }: { gym: SuspendedGym }): ReactNode {
  const { t } = useTranslation();
  return (
    <SanctionCard
      kind="suspend"
      id={gym.id}
      name={gym.name}
      leading={<GymThumbnail photo={gym.photo} sport={gym.sports[0]} />}
      reason={gym.reason}
      startedAt={gym.suspendedAt}
      notice={
        gym.isOwnerBanned ? (
          <Notice tone="warning" icon="ban-outline" title={t("moderation.errors.owner_banned")} />
        ) : null
      }
    />
  );
}
