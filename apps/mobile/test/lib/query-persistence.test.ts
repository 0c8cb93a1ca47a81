import type { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { EMPTY_FILTERS } from "@/domain/gym-filters";
import { createQueryClient } from "@/lib/query-client";
import { queryKeys } from "@/lib/query-keys";
import { createPersistOptions } from "@/lib/query-persistence";
import { STORAGE_KEYS } from "@/lib/stored-value";
import { createFakeStorage } from "../fakes/fake-storage";
import { buildClassSession, buildGym, buildPage } from "../support/gym-builders";

const EXPLORE_KEY = queryKeys.public.gymList({ filters: EMPTY_FILTERS, position: null, query: "" });

function buildLargeGym(classCount = 25) {
  const classSessions = Array.from({ length: classCount }, () => buildClassSession());
  return buildGym({ description: "ملاكمة ".repeat(200), classSessions });
}

function buildList(pageCount: number, classCount?: number) {
  const pages = Array.from({ length: pageCount }, (_, index) =>
    buildPage(
      Array.from({ length: 10 }, () => buildLargeGym(classCount)),
      `cursor-${index}`,
    ),
  );
  return { pages, pageParams: pages.map((_, index) => `cursor-${index - 1}`) };
}

async function saveAndRestore(queryClient: QueryClient) {
  const storage = createFakeStorage();
  const options = createPersistOptions(storage, () => EXPLORE_KEY);
  await persistQueryClientSave({ ...options, queryClient });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  const byteCount = Buffer.byteLength(storage.items.get(STORAGE_KEYS.queryCache) ?? "");
  return { restoredClient, byteCount };
}

function createClientAfterOpening500Gyms() {
  const queryClient = createQueryClient();
  const list = buildList(50);
  queryClient.setQueryData(EXPLORE_KEY, list, { updatedAt: 1 });
  for (const gym of list.pages.flatMap((page) => page.items)) {
    queryClient.setQueryData(queryKeys.public.gym(gym.id), gym);
  }
  return queryClient;
}

it("stores between 0.9 and 1 MB after 500 gyms were scrolled and opened", async () => {
  const { byteCount } = await saveAndRestore(createClientAfterOpening500Gyms());

  expect(byteCount).toBeGreaterThan(900_000);
  expect(byteCount).toBeLessThanOrEqual(1_000_000);
});

it("keeps the first five pages of Explore before newer entries", async () => {
  const { restoredClient } = await saveAndRestore(createClientAfterOpening500Gyms());

  expect(restoredClient.getQueryData(EXPLORE_KEY)).toHaveProperty("pages.length", 5);
});

it("keeps the pages that fit when five exceed 1 MB", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(EXPLORE_KEY, buildList(5, 150));

  const { restoredClient } = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(EXPLORE_KEY)).toHaveProperty("pages.length", 2);
});

it("keeps a gym whose refresh failed", async () => {
  const queryClient = createQueryClient();
  const gym = buildGym();
  const queryKey = queryKeys.public.gym(gym.id);
  queryClient.setQueryData(queryKey, gym, { updatedAt: 1 });
  await queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(new Error("failed")) });

  const { restoredClient } = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(queryKey)).toEqual(gym);
});

it("does not store a visit code", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.account.visitCode("1"), { payload: "1:1:signature" });

  const { restoredClient } = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(queryKeys.account.visitCode("1"))).toBeUndefined();
});
