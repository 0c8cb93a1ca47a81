import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/Avatar";
import { useBannedUsers } from "@/hooks/moderation/use-moderation-lists";
import type { BannedUser } from "@/types/api.generated";
import { ModerationList } from "./ModerationList";
import { SanctionCard } from "./SanctionCard";

export function BannedUserList(): ReactNode {
  return <ModerationList name="bannedUsers" query={useBannedUsers()} renderItem={renderUser} />;
}

function renderUser({ item }: { item: BannedUser }): ReactElement {
  return <BannedUserCard key={item.id} user={item} />;
}

function BannedUserCard({ user }: { user: BannedUser }): ReactNode {
  const { t } = useTranslation();
  const name = user.displayName ?? t("moderation.unnamedUser");
  return (
    <SanctionCard
      kind="ban"
      id={user.id}
      name={name}
      leading={<Avatar name={name} />}
      reason={user.reason}
      startedAt={user.bannedAt}
    />
  );
}
