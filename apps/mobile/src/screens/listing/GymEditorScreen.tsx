import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { GymForm } from "@/components/listing/GymForm";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { Column } from "@/components/ui/Stack";
import { useToasts } from "@/context/toast-context";
import { hasSameAddress } from "@/domain/listing";
import { useCreateGym, useUpdateGym } from "@/hooks/listing/use-gym-editing";
import { useListing } from "@/hooks/listing/use-listings";
import type { ScreenProps } from "@/navigation/routes";
import { SIZE } from "@/theme/metrics";
import type { Listing } from "@/types/api.generated";

type EditorProps = Pick<ScreenProps<"GymEditor">, "navigation">;

export function GymEditorScreen({ route, navigation }: ScreenProps<"GymEditor">): ReactNode {
  const { gymId } = route.params;
  if (gymId === undefined) return <NewGymEditor navigation={navigation} />;
  return <ExistingGymEditor gymId={gymId} navigation={navigation} />;
}

function NewGymEditor({ navigation }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const createGym = useCreateGym();

  /** The checklist goes under the pin screen, so that confirming the pin returns to it. */
  function continueToPin({ id: gymId }: Listing): void {
    navigation.replace("Listing", { gymId });
    navigation.navigate("GymPin", { gymId });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("listing.editor.createTitle")}
        subtitle={t("listing.editor.createSubtitle")}
      />
      <GymForm saveGym={createGym.mutateAsync} onSaved={continueToPin} />
    </Screen>
  );
}

function ExistingGymEditor({ gymId, navigation }: EditorProps & { gymId: string }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const listingQuery = useListing(gymId);
  const updateGym = useUpdateGym(gymId);

  function leaveEditor(previousListing: Listing, savedListing: Listing): void {
    showSuccess(t("listing.editor.saved"));
    if (hasSameAddress(previousListing, savedListing)) navigation.goBack();
    else navigation.replace("GymPin", { gymId });
  }

  return (
    <Screen>
      <ScreenHeader title={t("listing.editor.editTitle")} />
      <AccountQueryView query={listingQuery} skeleton={<GymFormSkeleton />}>
        {(listing) => (
          <GymForm
            listing={listing}
            saveGym={updateGym.mutateAsync}
            onSaved={(savedListing) => leaveEditor(listing, savedListing)}
          />
        )}
      </AccountQueryView>
    </Screen>
  );
}

function GymFormSkeleton(): ReactNode {
  return (
    <ScrollContent>
      {[0, 1, 2, 3, 4].map((index) => (
        <Column key={index} gap="sm">
          <Skeleton width="30%" height={16} />
          <Skeleton height={SIZE.field} />
        </Column>
      ))}
    </ScrollContent>
  );
}
