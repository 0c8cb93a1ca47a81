import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SheetForm } from "@/components/ui/SheetForm";
import { Text } from "@/components/ui/Text";
import { useToasts } from "@/context/toast-context";
import { type ClassDraft, findRepeats, getClassDraft } from "@/domain/class-draft";
import { useClassForm } from "@/hooks/timetable-editor/use-class-form";
import { useDaysFormatter } from "@/hooks/timetable-editor/use-days-formatter";
import { useOverlapFormatter } from "@/hooks/timetable-editor/use-overlap-formatter";
import { useUpdateClassSession } from "@/hooks/timetable-editor/use-timetable";
import { useFormatters } from "@/i18n/use-formatters";
import type { ClassSession, Listing } from "@/types/api.generated";
import { ClassDaysField } from "./ClassDaysField";
import { ClassFields } from "./ClassFields";

interface EditClassFormProps {
  listing: Listing;
  classSession: ClassSession;
  onSaved: (draft: ClassDraft) => void;
}

/** Edits one class, or the same class on all its days. */
export function EditClassForm({ listing, classSession, onSaved }: EditClassFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const formatDays = useDaysFormatter();
  const { showSuccess } = useToasts();
  const formatOverlap = useOverlapFormatter();
  const update = useUpdateClassSession(classSession.id);
  const form = useClassForm(getClassDraft(classSession));
  const [scope, setScope] = useState<"oneDay" | "allDays">("oneDay");
  // Read once: after saving, the listing stops matching `classSession` while the sheet closes.
  const [repeats] = useState(() => findRepeats(listing.classSessions, classSession));
  const allDays = [classSession, ...repeats].map(({ dayOfWeek }) => dayOfWeek).sort();

  async function saveClass({ daysOfWeek, ...fields }: ClassDraft): Promise<void> {
    if (scope === "allDays") {
      await update.mutateAsync({ ...fields, otherClassSessionIds: repeats.map(({ id }) => id) });
      onSaved({ ...fields, daysOfWeek: allDays });
    } else {
      await update.mutateAsync({ ...fields, dayOfWeek: daysOfWeek[0] });
      onSaved({ ...fields, daysOfWeek });
    }
    showSuccess(t("timetableEditor.classForm.saved"));
  }

  return (
    <SheetForm
      form={form}
      title={t("timetableEditor.editClass")}
      submitLabel={t("common.save")}
      onSave={saveClass}
      getErrorDetail={formatOverlap}
    >
      {repeats.length > 0 && (
        <SegmentedControl
          label={t("timetableEditor.classForm.scope")}
          options={[
            {
              value: "oneDay",
              label: t("timetableEditor.classForm.oneDay", {
                day: formatWeekday(classSession.dayOfWeek),
              }),
            },
            {
              value: "allDays",
              label: t("timetableEditor.classForm.allDays", { dayCount: allDays.length }),
            },
          ]}
          value={scope}
          onChange={setScope}
        />
      )}
      <ClassFields listing={listing}>
        {scope === "oneDay" ? (
          <ClassDaysField isSingleDay />
        ) : (
          <Text weight="semibold">{formatDays(allDays)}</Text>
        )}
      </ClassFields>
    </SheetForm>
  );
}
