import type { IconName } from "@/components/ui/Icon";
import type { ListingLink } from "@/domain/listing";
import type { StackRoutes } from "@/navigation/routes";

/** The screens of one gym. Each takes the gym's id. */
export const LISTING_LINKS = {
  details: { routeName: "GymEditor", icon: "create-outline" },
  pin: { routeName: "GymPin", icon: "location-outline" },
  photos: { routeName: "GymPhotoEditor", icon: "images-outline" },
  timetable: { routeName: "TimetableEditor", icon: "calendar-outline" },
  coaches: { routeName: "GymCoaches", icon: "people-outline" },
  closures: { routeName: "GymClosures", icon: "lock-closed-outline" },
  dashboard: { routeName: "Dashboard", icon: "stats-chart-outline" },
  visitCode: { routeName: "VisitCode", icon: "qr-code-outline" },
  publicPage: { routeName: "GymDetail", icon: "eye-outline" },
} as const satisfies Record<ListingLink, { routeName: keyof StackRoutes; icon: IconName }>;
