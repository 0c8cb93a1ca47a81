import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { MenuButton, type MenuAction } from "@/components/ui/MenuButton";
import { useColors } from "@/theme/color-scheme-context";
import { SIZE } from "@/theme/metrics";

interface LinkMenuProps {
  /** The gym or the coach at the other end of the link. */
  name: string;
  /** `false` marks an action that does not apply. */
  actions: readonly (MenuAction | false)[];
  isBusy: boolean;
}

export function LinkMenu({ name, actions, isBusy }: LinkMenuProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  if (isBusy) {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <MenuButton
      label={t("coachProfile.options", { name })}
      title={name}
      actions={actions.filter((action) => action !== false)}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: SIZE.touchTarget } });
