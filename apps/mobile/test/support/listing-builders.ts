import type { Listing } from "@/types/api.generated";
import { buildGym } from "./gym-builders";

/** A published gym. */
export function buildListing(overrides: Partial<Listing> = {}): Listing {
  return {
    ...buildGym(),
    status: "published",
    suspensionReason: null,
    missingRequirements: [],
    isTimetableConfirmationDue: false,
    pendingInvitationCount: 0,
    ...overrides,
  };
}

/** A draft that has no pin yet. */
export function buildDraft(overrides: Partial<Listing> = {}): Listing {
  return buildListing({
    status: "draft",
    lat: null,
    lng: null,
    missingRequirements: ["pin"],
    ...overrides,
  });
}
