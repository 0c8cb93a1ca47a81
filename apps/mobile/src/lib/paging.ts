import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";

export type Cursor = string | undefined;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<PageType> = UseInfiniteQueryResult<InfiniteData<PageType>>;

interface PagingOptions {
  initialPageParam: Cursor;
  getNextPageParam: (lastPage: { nextCursor: string | null }) => Cursor;
}

/** The options that every `useInfiniteQuery` over a list endpoint shares. */
export const PAGING_OPTIONS: PagingOptions = {
  initialPageParam: undefined,
  getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
};

/** Joins pages. An item that moved between two requests appears once, where it came first. */
export function flattenPages<Item extends { id: string }>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  return removeDuplicates(data?.pages.flatMap((page) => page.items) ?? []);
}

export function removeDuplicates<Item extends { id: string }>(items: readonly Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
