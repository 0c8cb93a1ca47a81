import { secondsInDay, secondsInWeek } from "date-fns/constants";
import { eq } from "drizzle-orm";
import { getOnlyRow } from "../db/database.js";
import type { CoachRow } from "../db/schema/coaches.js";
import type { GymRow } from "../db/schema/gyms.js";
import { users } from "../db/schema/users.js";
import type { ServerDependencies } from "../dependencies.js";
import { buildCoachInvitationEmail } from "../emails/coach-invitation-email.js";
import { ApiError } from "../lib/api-error.js";
import { sendNotification } from "./notification.service.js";
import { consumeRateLimit, type RateLimitPolicy } from "./rate-limit.service.js";

/** Stops several accounts from flooding one owner together. */
const RECIPIENT_LIMIT: RateLimitPolicy = {
  name: "invitation-email-recipient",
  maxRequestCount: 5,
  windowSeconds: secondsInDay,
};

/** Withdrawing an invitation and sending it again causes no second email. */
function getSenderLimit(gymId: string): RateLimitPolicy {
  return {
    name: `invitation-email-${gymId}`,
    maxRequestCount: 1,
    windowSeconds: secondsInWeek,
  };
}

/** Never rejects: the invitation is committed by now, and the app shows it without the email. */
export async function notifyOwnerOfInvitation(
  dependencies: ServerDependencies,
  { gym, coach, userId }: { gym: GymRow; coach: CoachRow; userId: string },
): Promise<void> {
  const { database, logger } = dependencies;
  try {
    await consumeRateLimit(dependencies, getSenderLimit(gym.id), userId);
    await consumeRateLimit(dependencies, RECIPIENT_LIMIT, gym.ownerId);
    const owner = getOnlyRow(await database.select().from(users).where(eq(users.id, gym.ownerId)));
    const content = buildCoachInvitationEmail({ gymName: gym.name, coachName: coach.name });
    sendNotification(dependencies, owner, content);
  } catch (error) {
    const isRateLimited = error instanceof ApiError && error.code === "rate_limited";
    if (!isRateLimited) logger.error({ error }, "Preparing an invitation email failed");
  }
}
