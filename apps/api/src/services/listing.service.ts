import { and, desc, eq, sql } from "drizzle-orm";
import { hasOpenInvitation } from "../db/coach-links.js";
import { buildGymFields } from "../db/json/gym-json.js";
import { buildJsonObject } from "../db/json/json-builders.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { gymCoaches } from "../db/schema/coaches.js";
import { gyms } from "../db/schema/gyms.js";
import type { ServerDependencies } from "../dependencies.js";
import { getMissingRequirements, isTimetableConfirmationDue } from "../domain/listing.js";
import { createNotFoundError } from "../lib/api-error.js";
import type { Listing } from "../schemas/listing.schema.js";
import { GYM_JSON_PLACEHOLDERS, getGymJsonValues } from "./gym.service.js";

type StoredListing = Omit<Listing, "missingRequirements" | "isTimetableConfirmationDue">;

const getListingsStatement = definePreparedStatement((database, variant: { hasGymId: boolean }) =>
  database
    .select({
      listing: buildJsonObject<StoredListing>({
        ...buildGymFields(GYM_JSON_PLACEHOLDERS),
        status: gyms.status,
        suspensionReason: gyms.suspensionReason,
        pendingInvitationCount: database.$count(
          gymCoaches,
          and(eq(gymCoaches.gymId, gyms.id), hasOpenInvitation),
        ),
      }),
    })
    .from(gyms)
    .where(
      and(
        eq(gyms.ownerId, sql.placeholder("ownerId")),
        variant.hasGymId ? eq(gyms.id, sql.placeholder("gymId")) : undefined,
      ),
    )
    .orderBy(desc(gyms.createdAt), gyms.id),
);

/** Returns the gyms of `ownerId`, newest first. With `gymId`, it returns at most that gym. */
export async function getListings(
  dependencies: ServerDependencies,
  ownerId: string,
  gymId?: string,
): Promise<Listing[]> {
  const { database, clock } = dependencies;
  const statement = getListingsStatement(database, { hasGymId: gymId !== undefined });
  const rows = await statement.execute({ ownerId, gymId, ...getGymJsonValues(dependencies) });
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
  const [listing] = await getListings(dependencies, userId, gymId);
  if (!listing) throw createNotFoundError("gym");
  return listing;
}
