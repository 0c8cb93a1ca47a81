import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { useDependencies } from "@/context/dependencies-context";
import { SPORTS } from "@/domain/sports";
import { readStoredValue, STORAGE_KEYS, writeStoredValue } from "@/lib/stored-value";
import type { CoachProfileInput } from "@/types/api.generated";

const draftSchema = z.object({
  name: z.string(),
  sports: z.array(z.enum(SPORTS)),
  experienceYears: z.string(),
  bio: z.string(),
  whatsapp: z.string(),
});

export type CoachProfileValues = z.infer<typeof draftSchema>;

/**
 * Stores the form's values while it is mounted. Unmounting removes them, so a draft is restored
 * only after the system ended the app, as Android can do behind the photo picker.
 */
export function useCoachProfileDraft({
  reset,
  subscribe,
}: UseFormReturn<CoachProfileValues, unknown, CoachProfileInput>): void {
  const { storage } = useDependencies();

  useEffect(() => {
    const storageKey = STORAGE_KEYS.coachProfileDraft;
    void readStoredValue(storage, storageKey, draftSchema).then((draft) => {
      if (draft) reset(draft, { keepDefaultValues: true });
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => void writeStoredValue(storage, storageKey, values),
    });
    return () => {
      unsubscribe();
      void storage.removeItem(storageKey);
    };
  }, [reset, storage, subscribe]);
}
