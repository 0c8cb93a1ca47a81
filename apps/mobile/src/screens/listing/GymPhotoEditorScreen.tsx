import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { PhotoEditor } from "@/components/listing/PhotoEditor";
import { PhotoGrid } from "@/components/listing/PhotoTiles";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { useListing } from "@/hooks/listing/use-listings";
import type { ScreenProps } from "@/navigation/routes";

export function GymPhotoEditorScreen({ route }: ScreenProps<"GymPhotoEditor">): ReactNode {
  const { t } = useTranslation();
  const listingQuery = useListing(route.params.gymId);
  return (
    <Screen>
      <ScreenHeader title={t("listing.links.photos")} subtitle={listingQuery.data?.name} />
      <AccountQueryView query={listingQuery} skeleton={<PhotosSkeleton />}>
        {(listing) => <PhotoEditor listing={listing} />}
      </AccountQueryView>
    </Screen>
  );
}

function PhotosSkeleton(): ReactNode {
  return (
    <ScrollContent>
      <PhotoGrid>
        <Skeleton width="100%" height={196} />
        <Skeleton width="48.5%" height={136} />
        <Skeleton width="48.5%" height={136} />
      </PhotoGrid>
    </ScrollContent>
  );
}
