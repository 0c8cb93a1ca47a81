import { useTranslation } from "react-i18next";
import { countWeeklyClasses } from "@/domain/listing";
import { useFormatters } from "@/i18n/use-formatters";
import type { Listing } from "@/types/api.generated";
import type { ListingLink } from "./listing-links";

/** Returns one line for each link: what its screen holds now, or what it is for. */
export function useLinkSummaries(listing: Listing): Record<ListingLink, string> {
  const { t } = useTranslation("translation", { keyPrefix: "listing" });
  const { formatDateRange, formatList } = useFormatters();
  const photoCount = listing.photos.length;
  const classCount = countWeeklyClasses(listing);
  const coachCount = listing.coaches.length;
  const [closure] = listing.closures;
  const requirements = formatList(
    listing.missingRequirements
      .filter((requirement) => requirement !== "pin")
      .map((requirement) => t(`requirements.${requirement}`)),
  );

  return {
    details: requirements ? t("stillNeeds", { requirements }) : t("summaries.details"),
    pin: listing.lat === null ? t("summaries.noPin") : t("summaries.pinSet"),
    photos: photoCount ? t("summaries.photos", { count: photoCount }) : t("summaries.noPhotos"),
    timetable: classCount
      ? t("summaries.classes", { count: classCount })
      : t("summaries.noClasses"),
    coaches: coachCount ? t("summaries.coaches", { count: coachCount }) : t("summaries.noCoaches"),
    closures: closure
      ? formatDateRange(closure.startDate, closure.endDate)
      : t("summaries.noClosures"),
    dashboard: t("summaries.dashboard"),
    visitCode: t("summaries.visitCode"),
    publicPage: t("summaries.publicPage"),
  };
}
