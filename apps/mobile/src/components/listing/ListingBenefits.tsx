import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GymCover } from "@/components/gym/GymCover";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { RADIUS } from "@/theme/metrics";

const BENEFITS = [
  { key: "discovery", icon: "search-outline" },
  { key: "contact", icon: "logo-whatsapp" },
  { key: "reviews", icon: "shield-checkmark-outline" },
] as const;

/** The empty state of My listings. */
export function ListingBenefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xl">
      <View style={styles.cover}>
        <GymCover photo={null} sport="boxing" />
      </View>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {t("listing.list.emptyTitle")}
        </Text>
        <Text color="secondaryText">{t("listing.list.emptyMessage")}</Text>
      </Column>
      <Column gap="sm">
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} />}
            title={t(`listing.list.benefits.${key}.title`)}
            subtitle={t(`listing.list.benefits.${key}.message`)}
          />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2, overflow: "hidden", borderRadius: RADIUS.card },
});
