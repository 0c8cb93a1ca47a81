import { millisecondsInDay } from "date-fns/constants";
import type { Sport } from "./enums.js";

export const PUBLISHING_REQUIREMENTS = ["sports", "pin", "whatsapp"] as const;
export type PublishingRequirement = (typeof PUBLISHING_REQUIREMENTS)[number];

export const MAX_PHOTOS_PER_GYM = 10;
const TIMETABLE_CONFIRMATION_INTERVAL_MS = 60 * millisecondsInDay;

/** Returns what `gym` lacks to be published. */
export function getMissingRequirements(gym: {
  sports: readonly Sport[];
  lat: number | null;
  whatsapp: string | null;
}): PublishingRequirement[] {
  const isMet = {
    sports: gym.sports.length > 0,
    pin: gym.lat !== null,
    whatsapp: gym.whatsapp !== null,
  };
  return PUBLISHING_REQUIREMENTS.filter((requirement) => !isMet[requirement]);
}

/** True 60 days after a timetable that has classes was last changed or confirmed. */
export function isTimetableConfirmationDue(
  gym: { classSessions: readonly unknown[]; timetableConfirmedAt: string },
  now: Date,
): boolean {
  const ageMs = now.getTime() - Date.parse(gym.timetableConfirmedAt);
  return gym.classSessions.length > 0 && ageMs >= TIMETABLE_CONFIRMATION_INTERVAL_MS;
}
