import { and, eq, not } from "drizzle-orm";
import {
  type CoachLinkKey,
  hasOpenInvitation,
  isLinkActive,
  matchCoachLink,
} from "../db/coach-links.js";
import { getOnlyRow, runTransaction, type Transaction } from "../db/database.js";
import { coaches, gymCoaches } from "../db/schema/coaches.js";
import { type UserRow, users } from "../db/schema/users.js";
import type { ServerDependencies } from "../dependencies.js";
import {
  buildInvitationAcceptedEmail,
  buildInvitationDeclinedEmail,
} from "../emails/invitation-answer-email.js";
import { ApiError } from "../lib/api-error.js";
import { mergeCoaches } from "./coach-merge.service.js";
import { assertBelowCoachLimit, type GymCoachRequest } from "./gym-coach.service.js";
import { lockOwnedGym } from "./gym-ownership.service.js";
import { sendNotification } from "./notification.service.js";

type GymCoachRow = typeof gymCoaches.$inferSelect;

/** Also locks the coach, whose account could otherwise be deleted in the middle of a merge. */
async function lockOpenInvitation(
  transaction: Transaction,
  link: CoachLinkKey,
): Promise<GymCoachRow> {
  const [row] = await transaction
    .select({ invitation: gymCoaches })
    .from(gymCoaches)
    .innerJoin(coaches, eq(coaches.id, gymCoaches.coachId))
    .where(and(matchCoachLink(link), hasOpenInvitation))
    .for("no key update", { of: coaches });
  if (!row) {
    throw new ApiError(404, "invitation_not_found", "The invitation was withdrawn or answered.");
  }
  return row.invitation;
}

/** Only a coach with an account can send an invitation. */
async function getCoachUser(transaction: Transaction, coachId: string): Promise<UserRow> {
  const rows = await transaction
    .select({ user: users })
    .from(coaches)
    .innerJoin(users, eq(users.id, coaches.userId))
    .where(eq(coaches.id, coachId));
  return getOnlyRow(rows).user;
}

/** Makes the link active and merges `claimedCoachId` into its coach. The gym must be locked. */
export async function activateCoachLink(
  transaction: Transaction,
  { gymId, coachId, status, claimedCoachId }: GymCoachRow,
): Promise<void> {
  const isAddingCoach = status === "invited" && claimedCoachId === null;
  if (isAddingCoach) await assertBelowCoachLimit(transaction, gymId);
  await transaction
    .update(gymCoaches)
    .set({ status: "active", claimedCoachId: null })
    .where(matchCoachLink({ gymId, coachId }));
  if (claimedCoachId !== null) await mergeCoaches(transaction, { coachId, claimedCoachId });
}

/** A coach who is already active stays, and loses only the claim. The gym must be locked. */
export async function cancelInvitation(
  transaction: Transaction,
  link: CoachLinkKey,
): Promise<void> {
  await lockOpenInvitation(transaction, link);
  await transaction.delete(gymCoaches).where(and(matchCoachLink(link), not(isLinkActive)));
  await transaction.update(gymCoaches).set({ claimedCoachId: null }).where(matchCoachLink(link));
}

/**
 * `claimedCoachId` is the merge that the owner agreed to, or null for none. The coach can change
 * the claim at any time, so the stored one alone does not prove that the owner saw it.
 */
export async function acceptInvitation(
  dependencies: ServerDependencies,
  { userId, claimedCoachId, ...link }: GymCoachRequest & { claimedCoachId: string | null },
): Promise<void> {
  const { gym, coachUser } = await runTransaction(dependencies.database, async (transaction) => {
    const gym = await lockOwnedGym(transaction, link.gymId, userId);
    const invitation = await lockOpenInvitation(transaction, link);
    if (claimedCoachId !== null && claimedCoachId !== invitation.claimedCoachId) {
      const message = "claimedCoachId is not the coach that the invitation claims.";
      throw new ApiError(409, "invitation_changed", message);
    }
    await activateCoachLink(transaction, { ...invitation, claimedCoachId });
    return { gym, coachUser: await getCoachUser(transaction, link.coachId) };
  });
  sendNotification(dependencies, coachUser, buildInvitationAcceptedEmail(gym.name));
}

export async function declineInvitation(
  dependencies: ServerDependencies,
  { userId, ...link }: GymCoachRequest,
): Promise<void> {
  const { gym, coachUser } = await runTransaction(dependencies.database, async (transaction) => {
    const gym = await lockOwnedGym(transaction, link.gymId, userId);
    await cancelInvitation(transaction, link);
    return { gym, coachUser: await getCoachUser(transaction, link.coachId) };
  });
  sendNotification(dependencies, coachUser, buildInvitationDeclinedEmail(gym.name));
}
