import { useState } from "react";
import type { MapMarker } from "@/adapters/maps";

/** Selection changes the key, because Apple Maps never shrinks a marker around a smaller image. */
function getMarkerKey({ id, isSelected = false }: MapMarker): string {
  return `${id}:${isSelected}`;
}

/**
 * Returns `markers` with their React keys: mounted markers in their existing order, then new ones.
 * On Android, inserting a marker before the end overwrites the map's record of the marker at that
 * index, so that later updates remove the wrong markers.
 */
export function useAppendOnlyMarkers(
  markers: readonly MapMarker[],
): { key: string; marker: MapMarker }[] {
  const [mountedKeys, setMountedKeys] = useState<string[]>([]);
  const markersByKey = new Map(markers.map((marker) => [getMarkerKey(marker), marker]));
  const entries = [...new Set([...mountedKeys, ...markersByKey.keys()])].flatMap((key) => {
    const marker = markersByKey.get(key);
    return marker ? { key, marker } : [];
  });

  const keys = entries.map(({ key }) => key);
  if (keys.join() !== mountedKeys.join()) setMountedKeys(keys);
  return entries;
}
