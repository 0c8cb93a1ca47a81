import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { ListingBenefits } from "@/components/listing/ListingBenefits";
import { ListingCard } from "@/components/listing/ListingCard";
import { ListingSummarySkeleton } from "@/components/listing/ListingSummary";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAccountGate } from "@/context/account-gate-context";
import { useListings } from "@/hooks/listing/use-listings";
import type { ScreenProps } from "@/navigation/routes";

export function MyListingsScreen({ navigation }: ScreenProps<"MyListings">): ReactNode {
  const { t } = useTranslation();
  const { requireAccount } = useAccountGate();
  const listingsQuery = useListings();
  return (
    <Screen>
      <ScreenHeader title={t("listing.list.title")} />
      <AccountQueryView query={listingsQuery} skeleton={<ListingsSkeleton />}>
        {(listings) => (
          <>
            <ScrollContent gap="md" onRefresh={listingsQuery.refetch}>
              {listings.length === 0 && <ListingBenefits />}
              {listings.map((listing) => (
                <ListingCard key={listing.id} listing={listing} />
              ))}
            </ScrollContent>
            <Footer>
              <Button
                variant={listings.length === 0 ? "primary" : "tinted"}
                icon="add"
                label={t("listing.list.create")}
                onPress={() => requireAccount(() => navigation.navigate("GymEditor", {}))}
              />
            </Footer>
          </>
        )}
      </AccountQueryView>
    </Screen>
  );
}

function ListingsSkeleton(): ReactNode {
  return (
    <ScrollContent gap="md">
      {[0, 1].map((index) => (
        <Card key={index}>
          <ListingSummarySkeleton />
          <Skeleton width="55%" height={14} />
        </Card>
      ))}
    </ScrollContent>
  );
}
