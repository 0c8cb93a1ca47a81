import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActiveFilterChips } from "@/components/filters/FilterChips";
import { FiltersButton } from "@/components/filters/FiltersButton";
import { CairoClock } from "@/components/now/CairoClock";
import { NowList } from "@/components/now/NowList";
import { ChipRow } from "@/components/ui/ChipRow";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useActiveFilters } from "@/hooks/filters/use-active-filters";

export function NowScreen(): ReactNode {
  const { t } = useTranslation();
  const activeFilters = useActiveFilters();
  return (
    <Screen>
      <TabHeader title={t("now.title")} overline={<CairoClock />}>
        <FiltersButton />
      </TabHeader>
      {activeFilters.length > 0 && (
        <ChipRow>
          <ActiveFilterChips activeFilters={activeFilters} />
        </ChipRow>
      )}
      <NowList />
    </Screen>
  );
}
