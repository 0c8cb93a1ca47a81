import type { ScheduledClass } from "@/types/api.generated";
import { buildClassSession, buildGym } from "./gym-builders";

export function buildScheduledClass(overrides: Partial<ScheduledClass> = {}): ScheduledClass {
  const { id, name, governorate, district, ratingAvg, ratingCount } = buildGym();
  return {
    ...buildClassSession(),
    date: "2027-01-11",
    coachName: null,
    gym: { id, name, governorate, district, ratingAvg, ratingCount, photo: null },
    ...overrides,
  };
}
