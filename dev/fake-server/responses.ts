// The other shapes in which the API returns the gyms, coaches and reviews of fixtures.ts.
import type {
  Coach,
  CoachListItem,
  CoachReview,
  Gym,
  GymListItem,
  GymMarker,
  GymSummary,
  ScheduledClass,
} from "@/types/api.generated";
import { GYMS, REVIEWS } from "./fixtures";

function addCoverPhoto(gym: Gym): Gym & GymSummary {
  return { ...gym, photo: gym.photos[0] ?? null };
}

export const GYM_LIST_ITEMS: GymListItem[] = GYMS.map((gym) => ({
  ...gym,
  matchingClassSessionIds: [],
  distanceM: null,
}));

export const GYM_MARKERS: GymMarker[] = GYMS.map(({ id, lat, lng }) => ({ id, lat, lng }));

export const COACHES: (Coach & CoachListItem)[] = GYMS.flatMap((gym) =>
  gym.coaches.map((coach) => ({
    ...coach,
    bio: "I teach beginners and competitors alike. (Fictional coach.)",
    experienceYears: 10,
    sports: gym.sports,
    whatsapp: gym.whatsapp,
    gymNames: [gym.name],
    gyms: [addCoverPhoto(gym)],
  })),
);

export function listCoachReviews(coach: Coach): CoachReview[] {
  return coach.gyms.flatMap(({ id, name }) =>
    REVIEWS.map((review) => ({ ...review, reviewId: review.id, gym: { id, name } })),
  );
}

/** Every day has the same classes, so Saturday's serve for any `date`. */
export function listScheduledClasses(date: string): ScheduledClass[] {
  return GYMS.flatMap((gym) =>
    gym.classSessions
      .filter(({ dayOfWeek }) => dayOfWeek === 0)
      .map((classSession) => ({
        ...classSession,
        date,
        coachName: gym.coaches[0]?.name ?? null,
        gym: addCoverPhoto(gym),
      })),
  );
}
