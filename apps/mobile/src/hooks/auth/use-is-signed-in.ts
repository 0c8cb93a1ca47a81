import { useStoreSelector } from "@/store/use-store-selector";

export function useIsSignedIn(): boolean {
  return useStoreSelector((state) => state.authSession.token !== null);
}
