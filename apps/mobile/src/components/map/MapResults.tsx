import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { useDependencies } from "@/context/dependencies-context";
import type { GymSearch } from "@/domain/gym-filters";
import { useGymMarkers } from "@/hooks/gym/use-gyms";
import { RADIUS } from "@/theme/metrics";
import type { GymMarker } from "@/types/api.generated";
import { GymMap } from "./GymMap";

interface MapResultsProps {
  search: GymSearch;
  emptyState: ReactNode;
  onShowList: () => void;
}

/** The map of all matches, or the state that says why there is none. */
export function MapResults({ search, emptyState, onShowList }: MapResultsProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDependencies().maps;
  const markersQuery = useGymMarkers(search);
  const mapKey = useMapKey(markersQuery.data);

  if (MapView && markersQuery.data?.length) {
    return <GymMap key={mapKey} MapView={MapView} gyms={markersQuery.data} search={search} />;
  }
  return (
    <ScrollContent>
      {MapView ? (
        <QueryView query={markersQuery} skeleton={<Skeleton height={440} radius={RADIUS.card} />}>
          {() => emptyState}
        </QueryView>
      ) : (
        <EmptyState
          icon="map-outline"
          title={t("explore.map.unavailableTitle")}
          message={t("explore.map.unavailableMessage")}
          action={{ label: t("explore.map.backToList"), onPress: onShowList }}
        />
      )}
    </ScrollContent>
  );
}

/**
 * Returns a key that changes when `gyms` changes while the screen is not focused. Android's map
 * ignores the removal of markers then, so it has to mount again.
 */
function useMapKey(gyms: GymMarker[] | undefined): number {
  const isFocused = useIsFocused();
  const [previous, setPrevious] = useState({ gyms, key: 0 });
  if (gyms !== previous.gyms)
    setPrevious({ gyms, key: isFocused ? previous.key : previous.key + 1 });
  return previous.key;
}
