import { and, desc, eq, type SQL } from "drizzle-orm";
import { hasOpenInvitation } from "../db/coach-links.js";
import { buildGymFields } from "../db/json/gym-json.js";
import { buildJsonObject } from "../db/json/json-builders.js";
import { gymCoaches } from "../db/schema/coaches.js";
import { gyms } from "../db/schema/gyms.js";
import type { ServerDependencies } from "../dependencies.js";
import { getMissingRequirements, isTimetableConfirmationDue } from "../domain/listing.js";
import { createNotFoundError } from "../lib/api-error.js";
import type { Listing } from "../schemas/listing.schema.js";
import { getGymJsonValues } from "./gym.service.js";

type StoredListing = Omit<Listing, "missingRequirements" | "isTimetableConfirmationDue">;

/** Returns the gyms of `ownerId` that meet `condition`, newest first. */
export async function getListings(
  dependencies: ServerDependencies,
  ownerId: string,
  condition?: SQL,
): Promise<Listing[]> {
  const { database, clock } = dependencies;
  const rows = await database
    .select({
      listing: buildJsonObject<StoredListing>({
        ...buildGymFields(getGymJsonValues(dependencies)),
        status: gyms.status,
        suspensionReason: gyms.suspensionReason,
        pendingInvitationCount: database.$count(
          gymCoaches,
          and(eq(gymCoaches.gymId, gyms.id), hasOpenInvitation),
        ),
      }),
    })
    .from(gyms)
    .where(and(eq(gyms.ownerId, ownerId), condition))
    .orderBy(desc(gyms.createdAt), gyms.id);
  return rows.map(({ listing }) => ({
    ...listing,
    missingRequirements: getMissingRequirements(listing),
    isTimetableConfirmationDue: isTimetableConfirmationDue(listing, clock.getCurrentTime()),
  }));
}

/** Throws a 404 unless `userId` owns the gym. */
export async function getListing(
  dependencies: ServerDependencies,
  gymId: string,
  userId: string,
): Promise<Listing> {
  const [listing] = await getListings(dependencies, userId, eq(gyms.id, gymId));
  if (!listing) throw createNotFoundError("gym");
  return listing;
}
