import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/Section";
import { getListingState, type ListingState } from "@/domain/listing";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { useCoachProfile } from "@/hooks/coach-profile/use-coach-profile";
import { useListings } from "@/hooks/listing/use-listings";
import { useUnusedVisits } from "@/hooks/visit/use-visits";
import { useFormatters } from "@/i18n/use-formatters";
import { AccountRow } from "./AccountRow";

const LISTING_STATES: ListingState[] = ["published", "draft", "hidden", "suspended"];

export function ActivitySections(): ReactNode {
  const { t } = useTranslation();
  // Signed out, the rows read no query: the cache may still hold the data of an expired token.
  if (!useIsSignedIn()) {
    return (
      <Section variant="quiet" title={t("account.sections.business")}>
        <AccountRow destination="listings" />
        <AccountRow destination="coachProfile" />
      </Section>
    );
  }
  return (
    <>
      <Section variant="quiet" title={t("account.sections.training")}>
        <ReviewsRow />
      </Section>
      <Section variant="quiet" title={t("account.sections.business")}>
        <ListingsRow />
        <CoachProfileRow />
      </Section>
    </>
  );
}

function ReviewsRow(): ReactNode {
  const { t } = useTranslation();
  const count = useUnusedVisits().data?.length;
  const status = count ? t("account.reviews.waitingVisits", { count }) : undefined;
  return <AccountRow destination="reviews" status={status} />;
}

function ListingsRow(): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { data: listings = [] } = useListings();
  const stateCounts = LISTING_STATES.flatMap((state) => {
    const count = listings.filter((listing) => getListingState(listing) === state).length;
    return count > 0 ? t(`account.listings.${state}`, { count }) : [];
  });
  return <AccountRow destination="listings" status={formatList(stateCounts) || undefined} />;
}

function CoachProfileRow(): ReactNode {
  const { t } = useTranslation();
  const count = useCoachProfile().data?.gyms.filter((gym) => gym.status === "active").length;
  const status = count ? t("account.coachProfile.activeGyms", { count }) : undefined;
  return <AccountRow destination="coachProfile" status={status} />;
}
