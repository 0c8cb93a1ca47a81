import type { ListRenderItem } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountPagedList } from "@/components/auth/AccountPagedList";
import { EmptyState } from "@/components/ui/EmptyState";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import type { Page, PagedQuery } from "@/lib/paging";

const EMPTY_ICONS = {
  reports: "checkmark-done-outline",
  suspendedGyms: "storefront-outline",
  bannedUsers: "people-outline",
  blocks: "ban-outline",
} as const;

interface ModerationListProps<Item> {
  name: keyof typeof EMPTY_ICONS;
  query: PagedQuery<Page<Item>>;
  renderItem: ListRenderItem<Item>;
}

/** A list of reports, sanctions or blocks, with the skeleton and empty state of its `name`. */
export function ModerationList<Item extends { id: string }>({
  name,
  ...listProps
}: ModerationListProps<Item>): ReactNode {
  const { t } = useTranslation();

  return (
    <AccountPagedList
      {...listProps}
      skeleton={<RowsSkeleton rowCount={3} hasParagraph={name !== "blocks"} />}
      emptyState={
        <EmptyState
          icon={EMPTY_ICONS[name]}
          title={t(`moderation.lists.${name}.emptyTitle`)}
          message={t(`moderation.lists.${name}.emptyMessage`)}
        />
      }
    />
  );
}
