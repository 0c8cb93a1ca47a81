import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/ui/Sheet";
import { useToasts } from "@/context/toast-context";
import { useAddCoachByName } from "@/hooks/coach-profile/use-gym-coaches";
import type { CoachNameInput } from "@/types/api.generated";
import { CoachNameForm } from "./CoachNameForm";

interface AddCoachSheetProps {
  gymId: string;
  onClose: () => void;
  /** Called once the gym's listing has been refreshed. */
  onAdded?: (coachId: string) => void;
}

export function AddCoachSheet({ gymId, onClose, onAdded }: AddCoachSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const addMutation = useAddCoachByName(gymId);

  async function addCoach(input: CoachNameInput): Promise<void> {
    const coach = await addMutation.mutateAsync(input);
    showSuccess(t("coachProfile.nameForm.added"));
    onAdded?.(coach.id);
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <CoachNameForm
        title={t("coachProfile.nameForm.addTitle")}
        submitLabel={t("coachProfile.nameForm.add")}
        onSave={addCoach}
      />
    </Sheet>
  );
}
