import { randomUUID } from "node:crypto";
import type { ClaimableCoach, CoachProfile, GymCoach, LinkedGym } from "@/types/api.generated";
import { buildCoachSummary } from "./gym-builders";

const ACTIVE_LINK = { status: "active", classCount: 0, claimedCoach: null } as const;

export function buildCoachProfile(overrides: Partial<CoachProfile> = {}): CoachProfile {
  return {
    ...buildCoachSummary(),
    bio: "",
    experienceYears: 8,
    sports: ["boxing"],
    whatsapp: null,
    gyms: [],
    ...overrides,
  };
}

export function buildLinkedGym(overrides: Partial<LinkedGym> = {}): LinkedGym {
  return {
    ...ACTIVE_LINK,
    id: randomUUID(),
    name: "Nile Boxing Club",
    governorate: "giza",
    district: "dokki",
    photo: null,
    sports: ["boxing"],
    ratingAvg: 0,
    ratingCount: 0,
    isPublic: true,
    ...overrides,
  };
}

export function buildGymCoach(overrides: Partial<GymCoach> = {}): GymCoach {
  return {
    ...buildCoachSummary(),
    ...ACTIVE_LINK,
    experienceYears: 8,
    sports: ["boxing"],
    hasAccount: true,
    ...overrides,
  };
}

export function buildClaimableCoach(overrides: Partial<ClaimableCoach> = {}): ClaimableCoach {
  return { id: randomUUID(), name: "Captain Karim", classCount: 3, ratingCount: 2, ...overrides };
}
