import type { ScheduledClass } from "@/types/api.generated";
import { buildClassSession, buildGym } from "./gym-builders";
import { summarizeGym } from "./review-builders";

export function buildScheduledClass(overrides: Partial<ScheduledClass> = {}): ScheduledClass {
  return {
    ...buildClassSession(),
    date: "2027-01-11",
    coachName: null,
    gym: summarizeGym(buildGym()),
    ...overrides,
  };
}
