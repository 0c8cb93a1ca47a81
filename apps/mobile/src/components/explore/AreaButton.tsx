import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AreaSheet } from "@/components/area/AreaSheet";
import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import { useAreaNames } from "@/hooks/area/use-governorates";
import { useFilters } from "@/hooks/filters/use-filters";
import { useFormatters } from "@/i18n/use-formatters";
import { SIZE, SPACING } from "@/theme/metrics";

/** The area above Explore's title. */
export function AreaButton(): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { filters, updateFilters } = useFilters();
  const [isOpen, setIsOpen] = useState(false);
  const areaText = formatList(useAreaNames(filters)) || t("explore.area.allOfEgypt");

  return (
    <>
      <ScalePressable
        aria-label={`${t("explore.area.title")}: ${areaText}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="location" size={15} color="accent" />
        <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.text}>
          {areaText}
        </Text>
        <Icon name="chevron-down" size={14} color="secondaryText" />
      </ScalePressable>
      {isOpen && (
        <AreaSheet
          level="district"
          value={filters}
          onSelect={updateFilters}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the touch target overlap the title while the text stays one line high.
  button: {
    zIndex: 1,
    alignSelf: "flex-start",
    maxWidth: "100%",
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.md,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
