import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useToasts } from "@/context/toast-context";
import type { Listing } from "@/types/api.generated";
import { GymDeletionForm } from "./GymDeletionForm";

export function DeleteGymButton({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToasts();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    setIsOpen(false);
  }

  function leaveDeletedGym(): void {
    closeSheet();
    showSuccess(t("listing.deletion.deleted"));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <Button
        variant="destructiveText"
        size="medium"
        label={t("listing.deletion.action")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet onClose={closeSheet}>
          <GymDeletionForm listing={listing} onDeleted={leaveDeletedGym} onHidden={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
