import type { GymFilters, GymSearch } from "@/domain/gym-filters";

/**
 * Every query key. The first segment is the scope: `reference` and `public` hold what anyone can
 * read, and `account` holds what signing out removes.
 */
export const queryKeys = {
  health: ["health"],

  reference: {
    all: ["reference"],
    governorates: ["reference", "governorates"],
    timeZone: ["reference", "timeZone"],
    support: ["reference", "support"],
    ramadanDates: ["reference", "ramadanDates"],
  },

  public: {
    all: ["public"],
    gymLists: ["public", "gymList"],
    gymList: (search: GymSearch) => ["public", "gymList", search] as const,
    gymMarkers: (filters: GymFilters, query: string) =>
      ["public", "gymMarkers", filters, query] as const,
    gym: (gymId: string) => ["public", "gym", gymId] as const,
    scheduledClasses: (kind: string, filters: GymFilters) =>
      ["public", "scheduledClasses", kind, filters] as const,
    coachSearch: (query: string) => ["public", "coachSearch", query] as const,
    coach: (coachId: string) => ["public", "coach", coachId] as const,
    reviews: ["public", "reviews"],
    gymReviews: (gymId: string) => ["public", "reviews", "gym", gymId] as const,
    coachReviews: (coachId: string) => ["public", "reviews", "coach", coachId] as const,
  },

  account: {
    all: ["account"],
    user: ["account", "user"],
    savedGyms: ["account", "savedGyms"],
    savedGymList: ["account", "savedGyms", "list"],
    savedGymIds: ["account", "savedGyms", "ids"],
    reviews: ["account", "reviews"],
    visits: ["account", "visits"],
    blockedUsers: ["account", "blockedUsers"],
    coachProfile: ["account", "coachProfile"],
    claimableCoaches: (gymId: string) => ["account", "claimableCoaches", gymId] as const,
    listings: ["account", "listings"],
    listingList: ["account", "listings", "list"],
    listing: (gymId: string) => ["account", "listings", "detail", gymId] as const,
    listingCoaches: (gymId: string) => ["account", "listings", "coaches", gymId] as const,
    statistics: (gymId: string, dayCount: number) =>
      ["account", "listings", "statistics", gymId, dayCount] as const,
    visitCode: (gymId: string) => ["account", "visitCode", gymId] as const,
    moderation: ["account", "moderation"],
    moderationList: (listName: string) => ["account", "moderation", listName] as const,
  },
} as const;
