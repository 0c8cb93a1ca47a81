import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "@/context/api-context";
import { useDependencies } from "@/context/dependencies-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { useListingMutation } from "@/hooks/listing/use-listing-mutation";
import { queryKeys } from "@/lib/query-keys";
import {
  fetchCoachProfile,
  removeCoachPhoto,
  replaceCoachPhoto,
  saveCoachProfile,
} from "@/services/coach-profile-service";
import type { CoachProfile, CoachProfileInput } from "@/types/api.generated";

interface CoachProfileChange {
  input: CoachProfileInput;
  /** A local URI replaces the photo, null removes it, and undefined keeps it. */
  newPhotoUri: string | null | undefined;
}

/** `data` is null when the user has no coach profile. */
export function useCoachProfile(): UseQueryResult<CoachProfile | null> {
  const api = useApi();

  return useQuery({
    queryKey: queryKeys.account.coachProfile,
    queryFn: () => fetchCoachProfile(api),
    enabled: useIsSignedIn(),
    // An owner can answer an invitation at any time.
    refetchOnMount: "always",
  });
}

/** Both requests are idempotent, so saving again is the way to retry a failed upload. */
export function useSaveCoachProfile(): UseMutationResult<void, Error, CoachProfileChange> {
  const api = useApi();
  const { photoPicker } = useDependencies();

  return useListingMutation({
    mutationFn: async ({ input, newPhotoUri }) => {
      await saveCoachProfile(api, input);
      if (newPhotoUri === null) await removeCoachPhoto(api);
      if (newPhotoUri) await replaceCoachPhoto(api, await photoPicker.readBytes(newPhotoUri));
    },
  });
}
