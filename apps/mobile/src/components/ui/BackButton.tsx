import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, type IconButtonVariant } from "./IconButton";

interface BackButtonProps {
  /** `close` is for a screen that slides up over another. */
  kind?: "back" | "close";
  variant?: IconButtonVariant;
}

export function BackButton({ kind = "back", variant }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === "back" ? "chevron-back" : "close"}
      label={t(`common.${kind}`)}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}
