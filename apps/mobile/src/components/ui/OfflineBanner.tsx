import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOffline } from "@/hooks/ui/use-is-offline";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { PAGE_MARGIN, RADIUS, SPACING } from "@/theme/metrics";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";

/** Renders only while the phone or the server is unreachable. */
export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="center" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="caption" weight="medium" color="warning" style={styles.text}>
        {t("common.offlineBanner")}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    marginHorizontal: PAGE_MARGIN,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    backgroundColor: colors.warningTint,
  },
  text: { flexShrink: 1 },
}));
