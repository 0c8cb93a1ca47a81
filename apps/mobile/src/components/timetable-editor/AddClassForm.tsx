import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SheetForm } from "@/components/ui/SheetForm";
import { useToasts } from "@/context/toast-context";
import type { ClassDraft } from "@/domain/class-draft";
import { useClassForm } from "@/hooks/timetable-editor/use-class-form";
import { useOverlapFormatter } from "@/hooks/timetable-editor/use-overlap-formatter";
import { useCreateClassSessions } from "@/hooks/timetable-editor/use-timetable";
import { isConnectionError } from "@/lib/api-error";
import type { Listing, TimetableKind } from "@/types/api.generated";
import { ClassDaysField } from "./ClassDaysField";
import { ClassFields } from "./ClassFields";

interface AddClassFormProps {
  listing: Listing;
  timetableKind: TimetableKind;
  title: string;
  initialDraft: ClassDraft;
  onSaved: (draft: ClassDraft) => void;
}

export function AddClassForm({
  listing,
  timetableKind,
  title,
  initialDraft,
  onSaved,
}: AddClassFormProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const formatOverlap = useOverlapFormatter();
  const creation = useCreateClassSessions(listing.id);
  const [initialConfirmedAt] = useState(listing.timetableConfirmedAt);
  const form = useClassForm(initialDraft);
  const dayCount = useWatch({ control: form.control, name: "daysOfWeek" }).length;

  async function saveClass(draft: ClassDraft): Promise<void> {
    // An unanswered request may have been saved. The server then refuses this retry of it.
    const timetableConfirmedAt = isConnectionError(creation.error) ? initialConfirmedAt : undefined;
    await creation.mutateAsync({ ...draft, timetableKind, timetableConfirmedAt });
    showSuccess(t("timetableEditor.classForm.added", { count: draft.daysOfWeek.length }));
    onSaved(draft);
  }

  return (
    <SheetForm
      form={form}
      title={title}
      submitLabel={t("timetableEditor.classForm.add", { count: Math.max(dayCount, 1) })}
      onSave={saveClass}
      getErrorDetail={formatOverlap}
    >
      <ClassFields listing={listing}>
        <ClassDaysField />
      </ClassFields>
    </SheetForm>
  );
}
