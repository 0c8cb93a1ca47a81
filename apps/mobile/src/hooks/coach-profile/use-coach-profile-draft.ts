import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useDependencies } from "@/context/dependencies-context";
import { type CoachProfileValues, coachProfileValuesSchema } from "@/domain/forms/coach-forms";
import { readStoredValue, STORAGE_KEYS, writeStoredValue } from "@/lib/stored-value";
import type { CoachProfileInput } from "@/types/api.generated";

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
    void readStoredValue(storage, storageKey, coachProfileValuesSchema).then((draft) => {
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
