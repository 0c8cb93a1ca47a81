import type { MapMarkerProps } from "react-native-maps";
import type { MapMarker } from "@/adapters/maps";

type MarkerAppearance = Pick<MapMarkerProps, "image" | "anchor" | "centerOffset">;

const PIN = { height: 44, image: require("../../../assets/map/pin.png") };
const SELECTED_PIN = { height: 56, image: require("../../../assets/map/pin-selected.png") };

/** In descending order. From 10 on, an image reads "10+", "20+" and so on. */
const CLUSTERS = [
  { minSize: 100, image: require("../../../assets/map/cluster-100.png") },
  { minSize: 50, image: require("../../../assets/map/cluster-50.png") },
  { minSize: 20, image: require("../../../assets/map/cluster-20.png") },
  { minSize: 10, image: require("../../../assets/map/cluster-10.png") },
  { minSize: 9, image: require("../../../assets/map/cluster-9.png") },
  { minSize: 8, image: require("../../../assets/map/cluster-8.png") },
  { minSize: 7, image: require("../../../assets/map/cluster-7.png") },
  { minSize: 6, image: require("../../../assets/map/cluster-6.png") },
  { minSize: 5, image: require("../../../assets/map/cluster-5.png") },
  { minSize: 4, image: require("../../../assets/map/cluster-4.png") },
  { minSize: 3, image: require("../../../assets/map/cluster-3.png") },
  { minSize: 2, image: require("../../../assets/map/cluster-2.png") },
];

export function getMarkerAppearance({ clusterSize = 1, isSelected }: MapMarker): MarkerAppearance {
  const cluster = CLUSTERS.find(({ minSize }) => clusterSize >= minSize);
  if (cluster) return { image: cluster.image, anchor: { x: 0.5, y: 0.5 } };

  // The tip marks the coordinates. Google Maps reads `anchor` and Apple Maps `centerOffset`.
  const { image, height } = isSelected ? SELECTED_PIN : PIN;
  return { image, anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -height / 2 } };
}
