import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { hashKey, partialMatchKey, type InfiniteData, type QueryKey } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import type { KeyValueStorage } from "@/adapters/storage";
import { isNotFoundError } from "./api-error";
import { queryKeys } from "./query-keys";
import { STORAGE_KEYS } from "./stored-value";

/** Android cannot read a stored entry over 2 MB. */
const MAX_CACHE_BYTES = 1_000_000;
const MAX_PAGE_COUNT = 5;
/** Change it when a persisted response changes shape: a cache of another version is discarded. */
const CACHE_VERSION = "1";

const PERSISTED_KEYS = [
  queryKeys.reference.all,
  queryKeys.public.all,
  queryKeys.account.user,
  queryKeys.account.savedGyms,
  queryKeys.account.visits,
];

type StoredQuery = PersistedClient["clientState"]["queries"][number];

/** `getExploreListKey` returns the key of the list that Explore shows after a restart. */
export function createPersistOptions(
  storage: KeyValueStorage,
  getExploreListKey: () => QueryKey,
): Omit<PersistQueryClientOptions, "queryClient"> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEYS.queryCache,
      serialize: (client) => serializeCache(client, getExploreListKey()),
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default keeps successful queries only, so one failed refresh would drop the data.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined &&
        !isNotFoundError(state.error) &&
        PERSISTED_KEYS.some((persistedKey) => partialMatchKey(queryKey, persistedKey)),
      shouldDehydrateMutation: () => false,
    },
  };
}

function serializeCache(client: PersistedClient, exploreListKey: QueryKey): string {
  const exploreListHash = hashKey(exploreListKey);
  const sortedQueries = [...client.clientState.queries].sort(
    (first, second) =>
      getPriority(first, exploreListHash) - getPriority(second, exploreListHash) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );

  const storedClient: PersistedClient = { ...client, clientState: { mutations: [], queries: [] } };
  let freeByteCount = MAX_CACHE_BYTES - countUtf8Bytes(JSON.stringify(storedClient));
  for (const query of sortedQueries) {
    const fittedQuery = fitQuery(query, freeByteCount);
    if (!fittedQuery) break;
    freeByteCount -= fittedQuery.byteCount;
    storedClient.clientState.queries.push(fittedQuery.query);
  }
  return JSON.stringify(storedClient);
}

/** A lower value is stored first. */
function getPriority({ queryKey, queryHash }: StoredQuery, exploreListHash: string): number {
  if (partialMatchKey(queryKey, queryKeys.reference.all)) return 0;
  if (partialMatchKey(queryKey, queryKeys.account.user)) return 0;
  if (queryHash === exploreListHash) return 1;
  if (partialMatchKey(queryKey, queryKeys.account.savedGyms)) return 2;
  return 3;
}

/** Returns `query` with as many of its first pages as fit, or null when it cannot fit. */
function fitQuery(
  query: StoredQuery,
  freeByteCount: number,
): { query: StoredQuery; byteCount: number } | null {
  for (let pageCount = MAX_PAGE_COUNT; pageCount > 0; pageCount -= 1) {
    const trimmedQuery = trimQuery(query, pageCount);
    const byteCount = countUtf8Bytes(`${JSON.stringify(trimmedQuery)},`);
    if (byteCount <= freeByteCount) return { query: trimmedQuery, byteCount };
  }
  return null;
}

/** Keeps the first pages of a list, and drops the last error, which JSON cannot represent. */
function trimQuery(query: StoredQuery, pageCount: number): StoredQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, pageCount),
        pageParams: data.pageParams.slice(0, pageCount),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: "success",
      error: null,
      fetchFailureReason: null,
    },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
