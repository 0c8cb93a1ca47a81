import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useToasts } from "@/context/toast-context";
import { useColors } from "@/theme/color-scheme-context";

export type Refetch = () => Promise<{ error: Error | null }>;

/** Pull to refresh. It spins for the user's pull only, not for a refetch in the background. */
export function useRefreshControl(
  refetch: Refetch | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const { showError } = useToasts();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={async () => {
        setIsRefreshing(true);
        const { error } = await refetch();
        setIsRefreshing(false);
        if (error) showError(error);
      }}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.input}
    />
  );
}
