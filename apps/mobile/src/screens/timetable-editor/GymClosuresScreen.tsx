import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { ClosuresContent } from "@/components/timetable-editor/ClosuresContent";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useListing } from "@/hooks/listing/use-listings";
import type { ScreenProps } from "@/navigation/routes";

export function GymClosuresScreen({ route }: ScreenProps<"GymClosures">): ReactNode {
  const { t } = useTranslation();
  const listingQuery = useListing(route.params.gymId);

  return (
    <Screen>
      <ScreenHeader
        title={t("timetableEditor.closures.title")}
        subtitle={listingQuery.data?.name}
      />
      <AccountQueryView
        query={listingQuery}
        skeleton={
          <ScrollContent>
            <RowsSkeleton rowCount={2} />
          </ScrollContent>
        }
      >
        {(listing) => <ClosuresContent listing={listing} onRefresh={listingQuery.refetch} />}
      </AccountQueryView>
    </Screen>
  );
}
