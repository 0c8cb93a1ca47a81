import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { AreaButton } from "@/components/explore/AreaButton";
import { ExploreSearchBar } from "@/components/explore/ExploreSearchBar";
import { GymResults } from "@/components/explore/GymResults";
import { NoGymsState } from "@/components/explore/NoGymsState";
import { QuickFilters } from "@/components/explore/QuickFilters";
import { MapResults } from "@/components/map/MapResults";
import { MapToggle } from "@/components/map/MapToggle";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { EMPTY_FILTERS } from "@/domain/gym-filters";
import { useFilters } from "@/hooks/filters/use-filters";
import { useHardwareBack } from "@/hooks/ui/use-hardware-back";
import { useStoreSelector } from "@/store/use-store-selector";

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const [isMapVisible, setIsMapVisible] = useState(false);
  const [query, setQuery] = useState("");
  // The search bar holds its own text, and a new key empties it.
  const [searchBarKey, setSearchBarKey] = useState(0);
  const { filters, updateFilters } = useFilters();
  const position = useStoreSelector((state) => state.filters.position);
  const search = useMemo(() => ({ filters, position, query }), [filters, position, query]);

  useHardwareBack(useIsFocused() && isMapVisible, () => setIsMapVisible(false));

  function clearFilters(): void {
    updateFilters(EMPTY_FILTERS);
    setQuery("");
    setSearchBarKey(searchBarKey + 1);
  }

  const emptyState = <NoGymsState query={query} onClearFilters={clearFilters} />;
  return (
    <Screen>
      <TabHeader title={t("explore.title")} overline={<AreaButton />}>
        <MapToggle isMapVisible={isMapVisible} onPress={() => setIsMapVisible(!isMapVisible)} />
      </TabHeader>
      <ExploreSearchBar key={searchBarKey} onSearch={setQuery} />
      <QuickFilters />
      {isMapVisible ? (
        <MapResults
          search={search}
          emptyState={emptyState}
          onShowList={() => setIsMapVisible(false)}
        />
      ) : (
        <GymResults search={search} emptyState={emptyState} />
      )}
    </Screen>
  );
}
