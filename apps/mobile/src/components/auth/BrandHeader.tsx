import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BackButton } from "@/components/ui/BackButton";
import { BrandMark } from "@/components/ui/BrandMark";
import { Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { PAGE_MARGIN, SIZE, SPACING } from "@/theme/metrics";

export function BrandHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <BackButton kind="close" />
      <Row fill gap="xs" justify="center" style={styles.brand}>
        <BrandMark size={34} />
        <Text variant="heading">{t("common.appName")}</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.sm },
  // The margin equals the button's width, which centres the brand on the screen.
  brand: { marginEnd: SIZE.touchTarget },
});
