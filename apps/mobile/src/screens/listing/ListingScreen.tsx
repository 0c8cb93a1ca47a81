import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { ShareGymButton } from "@/components/gym/ShareGymButton";
import { DeleteGymButton } from "@/components/listing/DeleteGymButton";
import { HideGymButton } from "@/components/listing/HideGymButton";
import { ListingSections } from "@/components/listing/ListingSections";
import { ListingSummary, ListingSummarySkeleton } from "@/components/listing/ListingSummary";
import { PublishingFooter } from "@/components/listing/PublishingFooter";
import { SuspensionNotice } from "@/components/listing/SuspensionNotice";
import { TimetableConfirmationNotice } from "@/components/listing/TimetableConfirmationNotice";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { Column } from "@/components/ui/Stack";
import { getListingState } from "@/domain/listing";
import { useListing } from "@/hooks/listing/use-listings";
import type { ScreenProps } from "@/navigation/routes";

export function ListingScreen({ route }: ScreenProps<"Listing">): ReactNode {
  const { t } = useTranslation();
  const listingQuery = useListing(route.params.gymId);
  const state = listingQuery.data && getListingState(listingQuery.data);
  return (
    <Screen>
      <ScreenHeader title={t("listing.hub.title")}>
        {listingQuery.data && state === "published" && <ShareGymButton gym={listingQuery.data} />}
      </ScreenHeader>
      <AccountQueryView query={listingQuery} skeleton={<ListingSkeleton />}>
        {(listing) => (
          <>
            <ScrollContent onRefresh={listingQuery.refetch}>
              <ListingSummary listing={listing} />
              {listing.suspensionReason !== null && (
                <SuspensionNotice reason={listing.suspensionReason} />
              )}
              {state === "hidden" && (
                <Notice
                  tone="neutral"
                  icon="eye-off-outline"
                  title={t("listing.notices.hiddenTitle")}
                  message={t("listing.notices.hiddenMessage")}
                />
              )}
              {listing.isTimetableConfirmationDue && (
                <TimetableConfirmationNotice gymId={listing.id} />
              )}
              <ListingSections listing={listing} />
              <Column gap="sm">
                {state === "published" && <HideGymButton gymId={listing.id} />}
                <DeleteGymButton listing={listing} />
              </Column>
            </ScrollContent>
            <PublishingFooter listing={listing} />
          </>
        )}
      </AccountQueryView>
    </Screen>
  );
}

function ListingSkeleton(): ReactNode {
  return (
    <ScrollContent>
      <ListingSummarySkeleton />
      <RowsSkeleton rowCount={5} />
    </ScrollContent>
  );
}
