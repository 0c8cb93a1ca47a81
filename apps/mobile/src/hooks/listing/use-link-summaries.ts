import { useTranslation } from "react-i18next";
import { countWeeklyClasses, type ListingLink } from "@/domain/listing";
import { useFormatters } from "@/i18n/use-formatters";
import type { Listing } from "@/types/api.generated";

/** Returns one line for each link: what its screen holds now, or what it is for. */
export function useLinkSummaries(listing: Listing): Record<ListingLink, string> {
  const { t } = useTranslation();
  const { formatDateRange, formatList } = useFormatters();
  const photoCount = listing.photos.length;
  const classCount = countWeeklyClasses(listing);
  const coachCount = listing.coaches.length;
  const [closure] = listing.closures;
  const requirements = formatList(
    listing.missingRequirements
      .filter((requirement) => requirement !== "pin")
      .map((requirement) => t(`listing.requirements.${requirement}`)),
  );

  return {
    details: requirements
      ? t("listing.stillNeeds", { requirements })
      : t("listing.summaries.details"),
    pin: listing.lat === null ? t("listing.summaries.noPin") : t("listing.summaries.pinSet"),
    photos: photoCount
      ? t("listing.summaries.photos", { count: photoCount })
      : t("listing.summaries.noPhotos"),
    timetable: classCount
      ? t("listing.summaries.classes", { count: classCount })
      : t("listing.summaries.noClasses"),
    coaches: coachCount
      ? t("listing.summaries.coaches", { count: coachCount })
      : t("listing.summaries.noCoaches"),
    closures: closure
      ? formatDateRange(closure.startDate, closure.endDate)
      : t("listing.summaries.noClosures"),
    dashboard: t("listing.summaries.dashboard"),
    visitCode: t("listing.summaries.visitCode"),
    publicPage: t("listing.summaries.publicPage"),
  };
}
