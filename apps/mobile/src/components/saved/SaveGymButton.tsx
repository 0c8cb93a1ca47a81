import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, type IconButtonVariant } from "@/components/ui/IconButton";
import { useAccountGate } from "@/context/account-gate-context";
import { useDependencies } from "@/context/dependencies-context";
import { useToasts } from "@/context/toast-context";
import { useIsGymSaved, useSetGymSaved } from "@/hooks/saved/use-saved-gyms";
import { hasErrorCode } from "@/lib/api-error";
import { ColorSchemeContext } from "@/theme/color-scheme-context";
import type { Gym } from "@/types/api.generated";

interface SaveGymButtonProps {
  gym: Pick<Gym, "id" | "name">;
  variant?: IconButtonVariant;
}

export function SaveGymButton({ gym, variant }: SaveGymButtonProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { showError } = useToasts();
  const { requireAccount } = useAccountGate();
  const isSavedOnServer = useIsGymSaved(gym.id);
  const { mutateAsync: setGymSaved, isPending, variables } = useSetGymSaved();
  // A pending change shows at once but is not cached, so a failure has nothing to undo. The ids are
  // compared because a list recycles this component for other gyms.
  const isSaved = isPending && variables.gymId === gym.id ? variables.isSaved : isSavedOnServer;

  function toggleSaved(): void {
    haptics.playSelection();
    setGymSaved({ gymId: gym.id, isSaved: !isSaved }).catch((error: unknown) => {
      if (hasErrorCode(error, "unauthorized")) requireAccount(toggleSaved);
      else showError(error);
    });
  }

  const button = (
    <IconButton
      icon={isSaved ? "heart" : "heart-outline"}
      color={isSaved ? "accent" : undefined}
      label={t(isSaved ? "account.saved.remove" : "account.saved.add", { name: gym.name })}
      variant={variant}
      onPress={() => requireAccount(toggleSaved)}
    />
  );
  // The light scheme's accent is too dark for the scrim over a photo.
  return variant === "overPhoto" ? (
    <ColorSchemeContext value="dark">{button}</ColorSchemeContext>
  ) : (
    button
  );
}
