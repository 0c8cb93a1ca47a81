import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { DeletionForm } from "@/components/ui/DeletionForm";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useToasts } from "@/context/toast-context";
import { getListingState } from "@/domain/listing";
import { useDeleteGym, useUpdateGym } from "@/hooks/listing/use-gym-editing";
import type { Listing } from "@/types/api.generated";

interface GymDeletionFormProps {
  listing: Listing;
  onDeleted: () => void;
  onHidden: () => void;
}

/** The content of a `Sheet`. For a published gym it offers hiding instead. */
export function GymDeletionForm({ listing, onDeleted, onHidden }: GymDeletionFormProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToasts();
  const updateGym = useUpdateGym(listing.id);
  const deleteGym = useDeleteGym(listing.id, onDeleted);

  function hideGym(): void {
    updateGym.mutateAsync({ status: "hidden" }).then(() => {
      showSuccess(t("listing.hub.hidden"));
      onHidden();
    }, showError);
  }

  return (
    <DeletionForm
      title={t("listing.deletion.title")}
      submitLabel={t("listing.deletion.submit")}
      onDelete={deleteGym.mutateAsync}
    >
      <Text color="secondaryText">{t("listing.deletion.message", { name: listing.name })}</Text>
      {listing.ratingCount > 0 ? (
        <Notice
          tone="warning"
          icon="star"
          title={t("listing.deletion.reviews", { count: listing.ratingCount })}
        />
      ) : (
        <Notice tone="neutral" icon="star-outline" title={t("listing.deletion.noReviews")} />
      )}
      {getListingState(listing) === "published" && (
        <Button
          variant="secondary"
          size="medium"
          icon="eye-off-outline"
          label={t("listing.deletion.hideInstead")}
          isLoading={updateGym.isPending}
          onPress={hideGym}
        />
      )}
    </DeletionForm>
  );
}
