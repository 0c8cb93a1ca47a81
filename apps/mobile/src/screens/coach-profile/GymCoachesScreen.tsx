import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { AddCoachSheet } from "@/components/coach-profile/AddCoachSheet";
import { GymCoachSections } from "@/components/coach-profile/GymCoachSections";
import { OwnerJoinRow } from "@/components/coach-profile/OwnerJoinRow";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useGymCoaches } from "@/hooks/coach-profile/use-gym-coaches";
import { useListing } from "@/hooks/listing/use-listings";
import type { ScreenProps } from "@/navigation/routes";

export function GymCoachesScreen({ route }: ScreenProps<"GymCoaches">): ReactNode {
  const { gymId } = route.params;
  const { t } = useTranslation();
  const listing = useListing(gymId).data;
  const coachesQuery = useGymCoaches(gymId);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t("coachProfile.team.title")} subtitle={listing?.name} />
      <ScrollContent onRefresh={coachesQuery.refetch}>
        <AccountQueryView query={coachesQuery} skeleton={<RowsSkeleton />}>
          {(coaches) => (
            <>
              <GymCoachSections gymId={gymId} coaches={coaches} />
              {listing && <OwnerJoinRow gym={listing} />}
            </>
          )}
        </AccountQueryView>
      </ScrollContent>
      {coachesQuery.data && (
        <Footer>
          <Button
            icon="add"
            label={t("coachProfile.nameForm.addTitle")}
            onPress={() => setIsAdding(true)}
          />
        </Footer>
      )}
      {isAdding && <AddCoachSheet gymId={gymId} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
