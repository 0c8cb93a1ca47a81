import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { EMPTY_FILTERS } from "@/domain/gym-filters";
import { useActiveFilters } from "@/hooks/filters/use-active-filters";
import { useFilters } from "@/hooks/filters/use-filters";

export function NoClassesState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateFilters } = useFilters();
  const hasFilters = useActiveFilters().length > 0;
  const action = hasFilters
    ? { label: t("explore.filters.clearAll"), onPress: () => updateFilters(EMPTY_FILTERS) }
    : {
        label: t("gym.exploreGyms"),
        onPress: () => navigation.navigate("Tabs", { screen: "Explore" }),
      };
  return (
    <EmptyState
      icon="moon-outline"
      title={t("now.emptyTitle")}
      message={t("now.emptyMessage")}
      action={action}
    />
  );
}
