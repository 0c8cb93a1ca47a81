import {
  type ComponentType,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { MapHandle, MapMarker, MapViewProps } from "@/adapters/maps";
import type { GymSearch } from "@/domain/gym-filters";
import { useBottomPadding } from "@/hooks/ui/use-bottom-padding";
import { createClusterFinder } from "@/lib/gym-clusters";
import { getEnclosingRegion, getNearbyRegion, getRegionAboveCard } from "@/lib/map-region";
import { ColorSchemeContext } from "@/theme/color-scheme-context";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { GymMarker } from "@/types/api.generated";
import { SelectedGymCard } from "./SelectedGymCard";

interface GymMapProps {
  MapView: ComponentType<MapViewProps>;
  /** At least one gym. */
  gyms: readonly GymMarker[];
  /** With a position the map opens around it; otherwise it fits every gym. */
  search: GymSearch;
}

export function GymMap({ MapView, gyms, search }: GymMapProps): ReactNode {
  const { position } = search;
  const styles = useStyles();
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const bottomInset = useBottomPadding() - SPACING.md;

  const targetRegion = useMemo(
    () => (position ? getNearbyRegion(position) : getEnclosingRegion(gyms)),
    [gyms, position],
  );
  useEffect(() => {
    mapRef.current?.moveToRegion(targetRegion);
  }, [targetRegion]);

  const [region, setRegion] = useState(targetRegion);
  const findClusters = useMemo(() => createClusterFinder(gyms), [gyms]);
  const clusters = useMemo(() => findClusters(region), [findClusters, region]);

  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedGym = gyms.find(({ id }) => id === selectedId);

  const markers = clusters.map(({ id, lat, lng, gymCount }): MapMarker => ({
    id,
    lat,
    lng,
    accessibilityLabel: t("explore.gymCount", { count: gymCount }),
    clusterSize: gymCount > 1 ? gymCount : undefined,
    isSelected: id === selectedId,
  }));

  function handleMarkerPress(markerId: string): void {
    const cluster = clusters.find(({ id }) => id === markerId);
    if (!cluster) return;
    if (!cluster.expandedRegion) setSelectedId(markerId);
    mapRef.current?.moveToRegion(cluster.expandedRegion ?? getRegionAboveCard(cluster, region));
  }

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        initialRegion={targetRegion}
        markers={markers}
        colorScheme={use(ColorSchemeContext)}
        bottomInset={bottomInset}
        onRegionChange={setRegion}
        onPress={() => setSelectedId(null)}
        onMarkerPress={handleMarkerPress}
      />
      {selectedGym && (
        <View style={[styles.card, { bottom: bottomInset }]}>
          <SelectedGymCard key={selectedGym.id} marker={selectedGym} search={search} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: "hidden",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  card: {
    position: "absolute",
    start: SPACING.lg,
    end: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
