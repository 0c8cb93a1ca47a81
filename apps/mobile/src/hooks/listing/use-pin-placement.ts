import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useApi } from "@/context/api-context";
import { useDependencies } from "@/context/dependencies-context";
import { useToasts } from "@/context/toast-context";
import type { Coordinates } from "@/domain/coordinates";
import {
  getSavedPlacement,
  getSuggestedPlacement,
  type PinPlacement,
} from "@/domain/pin-placement";
import { useGovernorates } from "@/hooks/area/use-governorates";
import { usePositionReader, type LocationFailure } from "@/hooks/location/use-position-reader";
import { fetchPinSuggestion } from "@/services/listing-service";
import type { Listing } from "@/types/api.generated";

interface PinPlacementState {
  placement: PinPlacement | null;
  isSearchingAddress: boolean;
  isReadingPosition: boolean;
  locationFailure: LocationFailure | null;
  placeOnMap: (coordinates: Coordinates) => void;
  placeAtAddress: () => void;
  placeAtDevice: () => Promise<void>;
}

/** Holds a pin until the owner confirms it. A saved pin moves only at the owner's request. */
export function usePinPlacement(listing: Listing): PinPlacementState {
  const api = useApi();
  const { showError } = useToasts();
  const hasMap = useDependencies().maps.MapView !== null;
  const governorate = useGovernorates().data?.find(({ id }) => id === listing.governorate);
  const { readPosition, cancelReading, isReading } = usePositionReader("gymPin");
  const [placement, setPlacement] = useState(() => getSavedPlacement(listing));
  const [locationFailure, setLocationFailure] = useState<LocationFailure | null>(null);
  // A mutation, because a suggestion is requested on demand and must never come from a cache.
  const {
    mutate: searchAddress,
    reset: cancelSearch,
    isPending,
  } = useMutation({
    mutationFn: async () => getSuggestedPlacement(await fetchPinSuggestion(api, listing.id)),
  });

  // Without a map the owner could not check a suggestion.
  const needsSuggestion = hasMap && placement === null;
  useEffect(() => {
    if (!needsSuggestion) return;
    const fallback =
      governorate && getSuggestedPlacement({ ...governorate, precision: "governorate" });
    searchAddress(undefined, {
      onSettled: (suggestion) => setPlacement(suggestion ?? fallback ?? null),
    });
  }, [governorate, needsSuggestion, searchAddress]);

  /** Also cancels what is in progress, so that a late answer cannot move the pin again. */
  function placePin(nextPlacement: PinPlacement): void {
    cancelSearch();
    cancelReading();
    setLocationFailure(null);
    setPlacement(nextPlacement);
  }

  async function placeAtDevice(): Promise<void> {
    setLocationFailure(null);
    const result = await readPosition();
    if (result.status === "failed") setLocationFailure(result.failure);
    if (result.status !== "found") return;
    const { lat, lng } = result.position;
    placePin({ coordinates: { lat, lng }, source: "device" });
  }

  return {
    placement,
    isSearchingAddress: isPending,
    isReadingPosition: isReading,
    locationFailure,
    placeOnMap: (coordinates) => placePin({ coordinates, source: "map" }),
    placeAtAddress: () => searchAddress(undefined, { onSuccess: placePin, onError: showError }),
    placeAtDevice,
  };
}
