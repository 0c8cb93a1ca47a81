import Supercluster from "supercluster";
import type { MapRegion } from "@/adapters/maps";
import type { GymMarker } from "@/types/api.generated";

/** At each zoom level one tile of this many points spans the map, which is about a phone's width. */
const TILE_EXTENT = 400;
const CLUSTER_RADIUS = 52;
/** Past this level, about 150 m across, every gym has its own pin. */
const MAX_CLUSTER_ZOOM = 18;

/** A single gym, whose `id` is the gym's, or a cluster of several. */
interface GymCluster extends GymMarker {
  gymCount: number;
  /** The region in which a cluster splits. Null for a single gym. */
  expandedRegion: MapRegion | null;
}

/** Indexes `gyms` once, and returns the function that lists what to draw in a region. */
export function createClusterFinder(
  gyms: readonly GymMarker[],
): (region: MapRegion) => GymCluster[] {
  const index = new Supercluster<{ gym: GymMarker }>({
    extent: TILE_EXTENT,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    gyms.map((gym) => ({
      type: "Feature",
      properties: { gym },
      geometry: { type: "Point", coordinates: [gym.lng, gym.lat] },
    })),
  );

  return function findClusters(region: MapRegion): GymCluster[] {
    const zoom = Math.round(Math.log2(360 / region.lngDelta));
    return index.getClusters(getPaddedBounds(region), zoom).map(({ properties, geometry }) => {
      if (!("cluster_id" in properties)) {
        return { ...properties.gym, gymCount: 1, expandedRegion: null };
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      const lngDelta = 360 / 2 ** index.getClusterExpansionZoom(properties.cluster_id);
      return {
        id: `cluster-${properties.cluster_id}`,
        lat,
        lng,
        gymCount: properties.point_count,
        // The smaller latitude span lets the width alone decide the zoom level.
        expandedRegion: { lat, lng, latDelta: lngDelta / 2, lngDelta },
      };
    });
  };
}

/** Twice the visible span, so that pins are there already when the user pans. */
function getPaddedBounds({
  lat,
  lng,
  latDelta,
  lngDelta,
}: MapRegion): [number, number, number, number] {
  return [lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta];
}
