import { randomUUID } from "node:crypto";
import type {
  ClassSession,
  CoachSummary,
  GymClosure,
  GymListItem,
  Photo,
  Review,
} from "@/types/api.generated";

export const MONDAY = 2;
export const TUESDAY = 3;

export function buildGym(overrides: Partial<GymListItem> = {}): GymListItem {
  return {
    id: randomUUID(),
    name: "Nile Boxing Club",
    description: "",
    sports: ["boxing"],
    governorate: "giza",
    district: "dokki",
    address: "12 Mosaddak St",
    lat: 30.04,
    lng: 31.2,
    whatsapp: "+201012345678",
    photos: [],
    ratingAvg: 0,
    ratingCount: 0,
    ratingDistribution: [0, 0, 0, 0, 0],
    classSessions: [],
    coaches: [],
    ramadanStartDate: null,
    ramadanEndDate: null,
    closures: [],
    timetableConfirmedAt: "2027-01-01T10:00:00.000Z",
    matchingClassSessionIds: [],
    distanceM: null,
    ...overrides,
  };
}

/** By default on Monday from 18:00 to 19:30, so it is live at the fake clock's default time. */
export function buildClassSession(overrides: Partial<ClassSession> = {}): ClassSession {
  return {
    id: randomUUID(),
    coachId: null,
    title: "Boxing fundamentals",
    sport: "boxing",
    dayOfWeek: MONDAY,
    startMin: 1080,
    endMin: 1170,
    level: "all",
    priceEgp: 200,
    priceUnit: "class",
    isWomenOnly: false,
    isForKids: false,
    timetableKind: "regular",
    ...overrides,
  };
}

export function buildClosure(overrides: Partial<GymClosure> = {}): GymClosure {
  return {
    id: randomUUID(),
    startDate: "2027-01-11",
    endDate: "2027-01-11",
    note: null,
    ...overrides,
  };
}

export function buildCoachSummary(overrides: Partial<CoachSummary> = {}): CoachSummary {
  return {
    id: randomUUID(),
    name: "Karim Adel",
    photo: null,
    ratingAvg: 0,
    ratingCount: 0,
    ...overrides,
  };
}

export function buildPhoto(): Photo {
  const id = randomUUID();
  return {
    id,
    url: `https://api.gawla.test/photos/${id}.jpg`,
    thumbnailUrl: `https://api.gawla.test/photos/${id}-thumbnail.jpg`,
  };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: randomUUID(),
    displayName: "Salma",
    rating: 5,
    text: "Clean mats, and the class started on time.",
    visitMonth: "2026-12",
    isEdited: false,
    reply: null,
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor, totalCount: items.length };
}
