import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useBottomPadding } from "@/hooks/ui/use-bottom-padding";
import { useRefreshControl, type Refetch } from "@/hooks/ui/use-refresh-control";
import { flattenPages, type Page, type PagedQuery } from "@/lib/paging";
import { useColors } from "@/theme/color-scheme-context";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { QueryView } from "./QueryView";
import { Column } from "./Stack";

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
}

/** A screen's main list, with paging, pull to refresh and all the states of its query. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  header,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const items = useMemo(() => flattenPages(query.data), [query.data]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={
        query.hasNextPage ? <NextPageStatus query={query} onLoad={loadNextPage} /> : null
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      // The default keeps the first old row in view, which hides rows that a refresh puts above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom }}
    />
  );
}

function getItemKey(item: { id: string }): string {
  return item.id;
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

interface NextPageStatusProps {
  query: PagedQuery<Page<unknown>>;
  onLoad: () => void;
}

function NextPageStatus({ query, onLoad }: NextPageStatusProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column gap="md" style={styles.footer}>
      {query.isFetching ? (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />
      ) : (
        <>
          {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
          <Button variant="secondary" size="medium" label={t("common.loadMore")} onPress={onLoad} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
  footer: { paddingTop: SPACING.xl },
});
