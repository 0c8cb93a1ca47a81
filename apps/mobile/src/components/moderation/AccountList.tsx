import type { ListRenderItem } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useAccountGate } from "@/context/account-gate-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import type { Page, PagedQuery } from "@/lib/paging";

const EMPTY_ICONS = {
  reports: "checkmark-done-outline",
  suspendedGyms: "storefront-outline",
  bannedUsers: "people-outline",
  blocks: "ban-outline",
} as const;

interface AccountListProps<Item> {
  name: keyof typeof EMPTY_ICONS;
  query: PagedQuery<Page<Item>>;
  renderItem: ListRenderItem<Item>;
}

/** A block or moderation list, with a signed-out state for a token that has expired. */
export function AccountList<Item extends { id: string }>({
  name,
  ...listProps
}: AccountListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { openSignIn } = useAccountGate();
  const isSignedIn = useIsSignedIn();

  if (!isSignedIn && listProps.query.data === undefined) {
    return (
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          title={t("moderation.signedOut.title")}
          message={t("common.errors.unauthorized")}
          action={{ label: t("moderation.signedOut.action"), onPress: openSignIn }}
        />
      </ScrollContent>
    );
  }
  return (
    <PagedList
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
