import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, type IconButtonVariant } from "@/components/ui/IconButton";
import { useDependencies } from "@/context/dependencies-context";
import { useToasts } from "@/context/toast-context";
import { buildShareUrl } from "@/domain/external-urls";
import { useLanguage } from "@/i18n/use-language";

interface ShareGymButtonProps {
  gym: { id: string; name: string };
  variant?: IconButtonVariant;
}

export function ShareGymButton({ gym, variant }: ShareGymButtonProps): ReactNode {
  const { t } = useTranslation();
  const { apiBaseUrl, sharing } = useDependencies();
  const { showError } = useToasts();
  const url = buildShareUrl(apiBaseUrl, gym.id, useLanguage());

  function shareGym(): void {
    sharing.shareText(`${t("gym.shareMessage", { name: gym.name })}\n${url}`).catch(showError);
  }

  return (
    <IconButton icon="share-outline" label={t("gym.share")} variant={variant} onPress={shareGym} />
  );
}
