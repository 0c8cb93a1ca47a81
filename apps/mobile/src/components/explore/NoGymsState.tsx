import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { useActiveFilters } from "@/hooks/filters/use-active-filters";

interface NoGymsStateProps {
  query: string;
  onClearFilters: () => void;
}

export function NoGymsState({ query, onClearFilters }: NoGymsStateProps): ReactNode {
  const { t } = useTranslation();
  const hasFilters = useActiveFilters().length > 0;
  if (!hasFilters && query === "") {
    return (
      <EmptyState
        icon="storefront-outline"
        title={t("explore.noGymsTitle")}
        message={t("explore.noGymsMessage")}
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t("explore.noMatchTitle")}
      message={t(hasFilters ? "explore.noMatchMessage" : "explore.noNameMatchMessage")}
      action={{ label: t("explore.filters.clearAll"), onPress: onClearFilters }}
    />
  );
}
