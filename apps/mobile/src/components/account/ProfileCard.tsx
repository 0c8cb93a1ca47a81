import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Column, Row } from "@/components/ui/Stack";
import { Tag, TagGroup } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { useCoachProfile } from "@/hooks/coach-profile/use-coach-profile";
import { useListings } from "@/hooks/listing/use-listings";
import { useIsNarrow } from "@/hooks/ui/use-is-narrow";
import type { User } from "@/types/api.generated";

interface ProfileCardProps {
  user: User;
  onEditName: () => void;
}

export function ProfileCard({ user, onEditName }: ProfileCardProps): ReactNode {
  const { t } = useTranslation();
  const { displayName } = user;
  const isNarrow = useIsNarrow();
  const roleTags = <RoleTags isModerator={user.isModerator} />;
  return (
    <Card>
      <Row gap="md">
        {displayName ? (
          <Avatar name={displayName} size={isNarrow ? "small" : "medium"} />
        ) : (
          <IconTile icon="person-outline" />
        )}
        <Column fill gap="sm">
          <Column>
            <Text variant={isNarrow ? "cardTitle" : "section"} numberOfLines={2}>
              {displayName ?? t("account.addName")}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {user.email}
            </Text>
          </Column>
          {!isNarrow && roleTags}
        </Column>
        <IconButton icon="pencil" label={t("account.editName")} onPress={onEditName} />
      </Row>
      {isNarrow && roleTags}
    </Card>
  );
}

function RoleTags({ isModerator }: { isModerator: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOwner = Boolean(useListings().data?.length);
  const isCoach = Boolean(useCoachProfile().data);
  if (!isOwner && !isCoach && !isModerator) return null;
  return (
    <TagGroup>
      {isOwner && <Tag label={t("account.roles.owner")} />}
      {isCoach && <Tag label={t("account.roles.coach")} />}
      {isModerator && <Tag label={t("account.roles.moderator")} />}
    </TagGroup>
  );
}
