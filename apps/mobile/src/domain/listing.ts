import type { GymStatus, Listing } from "@/types/api.generated";

export const MAX_PHOTO_COUNT = 10;

export type ListingState = GymStatus | "suspended";

/** In the order in which a new owner takes them. Publishing requires the first two. */
export const SETUP_STEPS = ["details", "pin", "photos", "timetable"] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** A screen of one gym that its owner can open. */
export type ListingLink =
  SetupStep | "coaches" | "closures" | "dashboard" | "visitCode" | "publicPage";

export function getListingState(listing: Listing): ListingState {
  return listing.suspensionReason === null ? listing.status : "suspended";
}

export function hasSameAddress(first: Listing, second: Listing): boolean {
  return first.district === second.district && first.address === second.address;
}

export function countWeeklyClasses({ classSessions }: Listing): number {
  return classSessions.filter(({ timetableKind }) => timetableKind === "regular").length;
}

export function getRemainingSteps(listing: Listing): SetupStep[] {
  const isDone: Record<SetupStep, boolean> = {
    details: listing.missingRequirements.every((requirement) => requirement === "pin"),
    pin: !listing.missingRequirements.includes("pin"),
    photos: listing.photos.length > 0,
    timetable: countWeeklyClasses(listing) > 0,
  };
  return SETUP_STEPS.filter((step) => !isDone[step]);
}

export function countDoneSteps(listing: Listing): number {
  return SETUP_STEPS.length - getRemainingSteps(listing).length;
}

/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
