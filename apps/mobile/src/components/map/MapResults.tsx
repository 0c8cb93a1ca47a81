import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { useDependencies } from "@/context/dependencies-context";
import type { GymSearch } from "@/domain/gym-filters";
import { useGymMarkers } from "@/hooks/gym/use-gyms";
import { RADIUS } from "@/theme/metrics";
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

  if (MapView && markersQuery.data?.length) {
    return <GymMap MapView={MapView} gyms={markersQuery.data} position={search.position} />;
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
