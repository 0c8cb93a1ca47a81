import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useActiveFilters } from "@/hooks/filters/use-active-filters";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import { FiltersForm } from "./FiltersForm";

/** Shows how many filters are on, and opens the Filters sheet. */
export function FiltersButton({ query = "" }: { query?: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const filterCount = useActiveFilters().length;
  const label =
    filterCount > 0
      ? t("explore.filters.activeLabel", { filterCount })
      : t("explore.filters.title");

  return (
    <View>
      <IconButton icon="options-outline" label={label} onPress={() => setIsOpen(true)} />
      {filterCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="label" weight="bold" color="onAccent" allowFontScaling={false}>
            {filterCount}
          </Text>
        </View>
      )}
      {isOpen && (
        <Sheet isFullHeight onClose={() => setIsOpen(false)}>
          <FiltersForm query={query} onApplied={() => setIsOpen(false)} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: "absolute",
    top: -SPACING.xs,
    end: -SPACING.xs,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
