/** An inclusive range. Request schemas and database constraints read the same values. */
export interface Bounds {
  min: number;
  max: number;
}

export const TEXT_LENGTHS = {
  displayName: { min: 2, max: 40 },
  gymName: { min: 2, max: 80 },
  gymDescription: { min: 0, max: 2000 },
  gymAddress: { min: 0, max: 200 },
  coachName: { min: 2, max: 80 },
  coachBio: { min: 0, max: 1500 },
  classTitle: { min: 1, max: 80 },
  closureNote: { min: 0, max: 200 },
  reviewText: { min: 20, max: 1000 },
  reply: { min: 1, max: 1000 },
  reportDetails: { min: 0, max: 1000 },
  moderationReason: { min: 1, max: 500 },
  searchQuery: { min: 0, max: 80 },
} as const satisfies Record<string, Bounds>;

export const NUMBER_RANGES = {
  lat: { min: -90, max: 90 },
  lng: { min: -180, max: 180 },
  dayOfWeek: { min: 0, max: 6 },
  startMin: { min: 0, max: 1439 },
  endMin: { min: 1, max: 1440 },
  priceEgp: { min: 0, max: 1_000_000 },
  experienceYears: { min: 0, max: 60 },
  rating: { min: 1, max: 5 },
} as const satisfies Record<string, Bounds>;
