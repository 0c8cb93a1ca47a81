import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Footer } from "@/components/ui/Footer";
import { useDependencies } from "@/context/dependencies-context";
import { getListingState, getRemainingSteps } from "@/domain/listing";
import { useUpdateGym } from "@/hooks/listing/use-gym-editing";
import type { Listing } from "@/types/api.generated";
import { LISTING_LINKS } from "./listing-links";
import { PublishedSheet } from "./PublishedSheet";

/** Leads a draft through its next step, and offers Publish as soon as the gym qualifies. */
export function PublishingFooter({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDependencies();
  const updateGym = useUpdateGym(listing.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const state = getListingState(listing);

  if (isSheetOpen)
    return <PublishedSheet listing={listing} onClose={() => setIsSheetOpen(false)} />;
  if (state === "published" || state === "suspended") return null;

  function showOutcome(): void {
    haptics.playOutcome("success");
    setIsSheetOpen(true);
  }

  const [nextStep] = state === "draft" ? getRemainingSteps(listing) : [];
  const publishButtonProps = {
    isLoading: updateGym.isPending,
    onPress: () => updateGym.mutate({ status: "published" }, { onSuccess: showOutcome }),
  };

  return (
    <Footer>
      <ErrorNotice error={updateGym.error} />
      {nextStep ? (
        <Button
          icon={LISTING_LINKS[nextStep].icon}
          label={t(`listing.setup.actions.${nextStep}`)}
          onPress={() =>
            navigation.navigate(LISTING_LINKS[nextStep].routeName, { gymId: listing.id })
          }
        />
      ) : (
        <Button
          {...publishButtonProps}
          label={t(state === "hidden" ? "listing.hub.publishAgain" : "listing.hub.publish")}
        />
      )}
      {nextStep && listing.missingRequirements.length === 0 && (
        <Button
          {...publishButtonProps}
          variant="text"
          size="small"
          label={t("listing.hub.publishNow")}
        />
      )}
    </Footer>
  );
}
