import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { SheetLayout } from "@/components/ui/SheetLayout";
import type { Listing } from "@/types/api.generated";
import { ListingSummary } from "./ListingSummary";

interface PublishedSheetProps {
  listing: Listing;
  onClose: () => void;
}

export function PublishedSheet({ listing, onClose }: PublishedSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openScreen(routeName: "VisitCode" | "GymDetail"): void {
    onClose();
    navigation.navigate(routeName, { gymId: listing.id });
  }

  return (
    <Sheet onClose={onClose}>
      <SheetLayout
        title={t("listing.hub.publishedTitle")}
        footer={
          <>
            <Button label={t("listing.hub.getVisitCode")} onPress={() => openScreen("VisitCode")} />
            <Button
              variant="secondary"
              label={t("listing.summaries.publicPage")}
              onPress={() => openScreen("GymDetail")}
            />
          </>
        }
      >
        <ListingSummary listing={listing} />
        <Notice
          icon="qr-code-outline"
          title={t("listing.hub.firstReviewTitle")}
          message={t("listing.hub.firstReviewMessage")}
        />
      </SheetLayout>
    </Sheet>
  );
}
