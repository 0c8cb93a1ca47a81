import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ModerationList } from "@/components/moderation/ModerationList";
import { BlockRow } from "@/components/moderation/BlockRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useBlocks } from "@/hooks/moderation/use-blocks";
import type { Block } from "@/types/api.generated";

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("account.blockedUsers.title")} />
      <ModerationList name="blocks" query={useBlocks()} renderItem={renderBlock} />
    </Screen>
  );
}

function renderBlock({ item }: { item: Block }): ReactElement {
  return <BlockRow key={item.id} block={item} />;
}
