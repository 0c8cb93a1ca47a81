import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useBottomPadding } from "@/hooks/ui/use-bottom-padding";
import { useRefreshControl, type Refetch } from "@/hooks/ui/use-refresh-control";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";

interface ListProps<Item> extends Omit<FlashListProps<Item>, "onRefresh"> {
  onRefresh: Refetch;
  /** The list returns to its top when this value changes, as it does with new filters. */
  scrollResetKey?: unknown;
}

/** A screen's main list, which renders only the rows in view. */
export function List<Item extends { id: string }>({
  onRefresh,
  scrollResetKey,
  ...props
}: ListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      {...props}
      ref={listRef}
      keyExtractor={getItemKey}
      ItemSeparatorComponent={ItemSeparator}
      // The default keeps the first old row in view, which hides rows that a refresh puts above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom }}
    />
  );
}

function getItemKey(item: { id: string }): string {
  return item.id;
}

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { height: SPACING.md } });
