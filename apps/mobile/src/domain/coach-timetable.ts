import type { CoachGym } from "@/types/api.generated";
import { getClassSessionsOnDate, type ClassOccurrence } from "./timetable";

/** Returns a coach's classes on `date` across all their gyms, by start time. */
export function getCoachClassesOnDate(
  gyms: readonly CoachGym[],
  date: string,
): (ClassOccurrence & { gymName: string })[] {
  return gyms
    .flatMap((gym) =>
      getClassSessionsOnDate(gym, date).map((classSession) => ({
        classSession,
        date,
        gymName: gym.name,
      })),
    )
    .sort((first, second) => first.classSession.startMin - second.classSession.startMin);
}
