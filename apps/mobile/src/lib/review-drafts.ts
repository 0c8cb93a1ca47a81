import { z } from "zod";
import type { AppDependencies } from "@/adapters/app-dependencies";
import { type ReviewValues, reviewValuesSchema } from "@/domain/forms/review-form";
import { readStoredValue, STORAGE_KEYS, writeStoredValue } from "./stored-value";

/** A visit can be reviewed for 48 hours, so an older draft can never be submitted. */
const MAX_DRAFT_AGE_MS = 48 * 60 * 60 * 1000;

const draftsSchema = z.array(
  z.object({ visitId: z.string(), savedAtMs: z.number(), values: reviewValuesSchema }),
);
type Drafts = z.infer<typeof draftsSchema>;
type Device = Pick<AppDependencies, "storage" | "clock">;

async function readDrafts({ storage, clock }: Device): Promise<Drafts> {
  const drafts = (await readStoredValue(storage, STORAGE_KEYS.reviewDrafts, draftsSchema)) ?? [];
  const nowMs = clock.getCurrentTime().getTime();
  return drafts.filter(({ savedAtMs }) => nowMs - savedAtMs <= MAX_DRAFT_AGE_MS);
}

export async function readReviewDraft(
  device: Device,
  visitId: string,
): Promise<ReviewValues | null> {
  return (await readDrafts(device)).find((draft) => draft.visitId === visitId)?.values ?? null;
}

/** Replaces the visit's draft. Null `values` delete it. */
export async function writeReviewDraft(
  device: Device,
  visitId: string,
  values: ReviewValues | null,
): Promise<void> {
  const drafts = (await readDrafts(device)).filter((draft) => draft.visitId !== visitId);
  if (values) drafts.push({ visitId, values, savedAtMs: device.clock.getCurrentTime().getTime() });
  await writeStoredValue(device.storage, STORAGE_KEYS.reviewDrafts, drafts);
}
