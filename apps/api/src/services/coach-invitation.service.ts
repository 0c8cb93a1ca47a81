import { and, eq, not, or, type SQL } from "drizzle-orm";
import { type CoachLinkKey, isLinkActive, matchCoachLink } from "../db/coach-links.js";
import { getOnlyRow, runTransaction, type Transaction } from "../db/database.js";
import { CLAIMABLE_COACH_FIELDS } from "../db/json/coach-link-json.js";
import { buildJsonObject } from "../db/json/json-builders.js";
import { coaches, gymCoaches } from "../db/schema/coaches.js";
import { gyms } from "../db/schema/gyms.js";
import { isGymPublic } from "../db/visibility.js";
import type { ServerDependencies } from "../dependencies.js";
import { ApiError, createNotFoundError } from "../lib/api-error.js";
import type { Page } from "../lib/pagination.js";
import type { ClaimableCoach } from "../schemas/coach-link.schema.js";
import type { CoachProfile } from "../schemas/coach-profile.schema.js";
import { activateCoachLink, cancelInvitation } from "./coach-link.service.js";
import { getCoachProfile, lockOwnCoach } from "./coach-profile.service.js";
import { lockGym } from "./gym-lock.service.js";
import type { GymAccess } from "./gym-ownership.service.js";
import { notifyOwnerOfInvitation } from "./invitation-notification.service.js";

const MAX_INVITATIONS_PER_COACH = 10;
const MAX_INVITATIONS_PER_GYM = 50;

/** An owner can join their own gym before it is published. */
function matchJoinableGym({ gymId, userId }: GymAccess): SQL | undefined {
  return and(eq(gyms.id, gymId), or(isGymPublic, eq(gyms.ownerId, userId)));
}

async function assertClaimable(
  transaction: Transaction,
  { gymId, coachId }: CoachLinkKey,
): Promise<void> {
  const isClaimable = and(eq(coaches.id, coachId), eq(coaches.managingGymId, gymId));
  if ((await transaction.$count(coaches, isClaimable)) === 0) {
    const message = "claimedCoachId is not a coach whom this gym added by name.";
    throw new ApiError(422, "coach_not_claimable", message);
  }
}

/** Runs after the write, so that resending an invitation at the limit succeeds. */
async function assertWithinInvitationLimits(
  transaction: Transaction,
  { gymId, coachId }: CoachLinkKey,
): Promise<void> {
  const countInvitations = (condition: SQL): Promise<number> =>
    transaction.$count(gymCoaches, and(condition, not(isLinkActive)));

  if ((await countInvitations(eq(gymCoaches.coachId, coachId))) > MAX_INVITATIONS_PER_COACH) {
    const message = `A coach has at most ${MAX_INVITATIONS_PER_COACH} open invitations.`;
    const params = { max: MAX_INVITATIONS_PER_COACH };
    throw new ApiError(422, "coach_invitation_limit_reached", message, { params });
  }
  if ((await countInvitations(eq(gymCoaches.gymId, gymId))) > MAX_INVITATIONS_PER_GYM) {
    const message = `A gym has at most ${MAX_INVITATIONS_PER_GYM} open invitations.`;
    throw new ApiError(422, "gym_invitation_limit_reached", message);
  }
}

/** Lists the coaches whom the gym added by name, for "This is me". */
export async function listClaimableCoaches(
  { database }: ServerDependencies,
  request: GymAccess,
): Promise<Page<ClaimableCoach>> {
  const gymCount = await database.$count(gyms, matchJoinableGym(request));
  if (gymCount === 0) throw createNotFoundError("gym");
  const rows = await database
    .select({ coach: buildJsonObject<ClaimableCoach>(CLAIMABLE_COACH_FIELDS) })
    .from(coaches)
    .where(eq(coaches.managingGymId, request.gymId))
    .orderBy(coaches.searchName);
  return { items: rows.map(({ coach }) => coach), nextCursor: null };
}

/**
 * Sending again replaces the claim, also when the coach is already active. An invitation to the
 * user's own gym is accepted at once.
 */
export async function sendInvitation(
  dependencies: ServerDependencies,
  { claimedCoachId, ...request }: GymAccess & { claimedCoachId: string | null },
): Promise<CoachProfile> {
  const { database, clock } = dependencies;
  const { gymId, userId } = request;
  const openInvitation = await runTransaction(database, async (transaction) => {
    const gym = await lockGym(transaction, matchJoinableGym(request));
    const coach = await lockOwnCoach(transaction, userId);
    if (claimedCoachId) await assertClaimable(transaction, { gymId, coachId: claimedCoachId });

    const createdAt = clock.getCurrentTime();
    const link = getOnlyRow(
      await transaction
        .insert(gymCoaches)
        .values({ gymId, coachId: coach.id, status: "invited", claimedCoachId, createdAt })
        .onConflictDoUpdate({
          target: [gymCoaches.gymId, gymCoaches.coachId],
          set: { claimedCoachId },
        })
        .returning(),
    );
    if (gym.ownerId === userId) {
      await activateCoachLink(transaction, link);
      return null;
    }
    await assertWithinInvitationLimits(transaction, link);
    return link.status === "invited" || claimedCoachId ? { gym, coach } : null;
  });

  if (openInvitation) await notifyOwnerOfInvitation(dependencies, { ...openInvitation, userId });
  return getCoachProfile(dependencies, userId);
}

/** Runs `change` on the user's link to the gym, and returns the profile after it. */
async function changeOwnLink(
  dependencies: ServerDependencies,
  { gymId, userId }: GymAccess,
  change: (transaction: Transaction, link: CoachLinkKey) => Promise<unknown>,
): Promise<CoachProfile> {
  await runTransaction(dependencies.database, async (transaction) => {
    await lockGym(transaction, eq(gyms.id, gymId));
    const coach = await lockOwnCoach(transaction, userId);
    await change(transaction, { gymId, coachId: coach.id });
  });
  return getCoachProfile(dependencies, userId);
}

/** Refuses an invitation that was accepted meanwhile, so that it never clears a timetable. */
export function withdrawInvitation(
  dependencies: ServerDependencies,
  request: GymAccess,
): Promise<CoachProfile> {
  return changeOwnLink(dependencies, request, cancelInvitation);
}

export function leaveGym(
  dependencies: ServerDependencies,
  request: GymAccess,
): Promise<CoachProfile> {
  return changeOwnLink(dependencies, request, (transaction, link) =>
    transaction.delete(gymCoaches).where(matchCoachLink(link)),
  );
}
