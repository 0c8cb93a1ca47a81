import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { PinEditor } from "@/components/listing/PinEditor";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { getAddressParts } from "@/domain/area";
import { useAreaNames } from "@/hooks/area/use-governorates";
import { useListing } from "@/hooks/listing/use-listings";
import { useFormatters } from "@/i18n/use-formatters";
import type { ScreenProps } from "@/navigation/routes";
import { RADIUS } from "@/theme/metrics";

const NO_ADDRESS = { address: "", governorate: null, district: null };

export function GymPinScreen({ route }: ScreenProps<"GymPin">): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const listingQuery = useListing(route.params.gymId);
  const gym = listingQuery.data ?? NO_ADDRESS;
  const addressText = formatList(getAddressParts(gym.address, useAreaNames(gym)));
  return (
    <Screen>
      <ScreenHeader title={t("listing.links.pin")} subtitle={addressText} />
      <AccountQueryView
        query={listingQuery}
        skeleton={<Skeleton height={480} radius={RADIUS.sheet} />}
      >
        {(listing) => <PinEditor listing={listing} />}
      </AccountQueryView>
    </Screen>
  );
}
