import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { DeletionForm } from "@/components/ui/DeletionForm";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useConfirmation } from "@/context/confirmation-context";
import { useToasts } from "@/context/toast-context";
import { getListingState } from "@/domain/listing";
import { useDeleteGym, useUpdateGym } from "@/hooks/listing/use-gym-editing";
import type { Listing } from "@/types/api.generated";

export function ListingRemovalActions({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useToasts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const updateGym = useUpdateGym(listing.id);
  const deleteGym = useDeleteGym(listing.id, () => {
    setIsSheetOpen(false);
    showSuccess(t("listing.deletion.deleted"));
    if (navigation.isFocused()) navigation.goBack();
  });
  const isPublic = getListingState(listing) === "published";
  const reviewCount = listing.ratingCount;

  function hideGym(): void {
    setIsSheetOpen(false);
    updateGym.mutate(
      { status: "hidden" },
      { onSuccess: () => showSuccess(t("listing.hub.hidden")), onError: showError },
    );
  }

  async function confirmHiding(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("listing.hub.hideTitle"),
      message: t("listing.hub.hideMessage"),
      confirmLabel: t("listing.hub.hideConfirm"),
    });
    if (isConfirmed) hideGym();
  }

  function openSheet(): void {
    deleteGym.reset();
    setIsSheetOpen(true);
  }

  const hideButtonProps = {
    variant: "secondary",
    size: "medium",
    icon: "eye-off-outline",
  } as const;

  return (
    <Column gap="sm">
      {isPublic && (
        <Button
          {...hideButtonProps}
          label={t("listing.hub.hide")}
          isLoading={updateGym.isPending}
          onPress={confirmHiding}
        />
      )}
      <Button
        variant="destructiveText"
        size="medium"
        label={t("listing.deletion.action")}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <Sheet onClose={() => setIsSheetOpen(false)}>
          <DeletionForm
            title={t("listing.deletion.title")}
            submitLabel={t("listing.deletion.submit")}
            mutation={deleteGym}
            onConfirm={(confirmation) => deleteGym.mutate({ confirmation })}
          >
            <Text color="secondaryText">
              {t("listing.deletion.message", { name: listing.name })}
            </Text>
            {reviewCount > 0 ? (
              <Notice
                tone="warning"
                icon="star"
                title={t("listing.deletion.reviews", { count: reviewCount })}
              />
            ) : (
              <Notice tone="neutral" icon="star-outline" title={t("listing.deletion.noReviews")} />
            )}
            {isPublic && (
              <Button
                {...hideButtonProps}
                label={t("listing.deletion.hideInstead")}
                onPress={hideGym}
              />
            )}
          </DeletionForm>
        </Sheet>
      )}
    </Column>
  );
}
