import type { ListRenderItem } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Refetch } from "@/hooks/ui/use-refresh-control";
import { flattenPages, type Page, type PagedQuery } from "@/lib/paging";
import { SPACING } from "@/theme/metrics";
import { List } from "./List";
import { NextPageStatus } from "./NextPageStatus";
import { QueryView } from "./QueryView";

interface PagedListProps<Item> {
  query: PagedQuery<Page<Item>>;
  /** Keep its identity stable, or every visible row renders again. */
  renderItem: ListRenderItem<Item>;
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Scrolls with the list, and stays in every state. */
  header?: ReactElement;
  /** Replaces `query.refetch` for pull to refresh, where the header has data of its own. */
  onRefresh?: Refetch;
  scrollResetKey?: unknown;
}

/** A `List` of a paged query, with all the states of that query. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  header,
  onRefresh = query.refetch,
  scrollResetKey,
}: PagedListProps<Item>): ReactNode {
  const items = useMemo(() => flattenPages(query.data), [query.data]);
  return (
    <List
      data={items}
      renderItem={renderItem}
      onRefresh={onRefresh}
      scrollResetKey={scrollResetKey}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
      ListFooterComponentStyle={styles.footer}
      onEndReachedThreshold={1.5}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
