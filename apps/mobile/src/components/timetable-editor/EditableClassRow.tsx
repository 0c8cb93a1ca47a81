import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ClassSessionRow } from "@/components/timetable/ClassSessionRow";
import { MenuButton } from "@/components/ui/MenuButton";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Row } from "@/components/ui/Stack";
import { useDeleteClassSession } from "@/hooks/timetable-editor/use-timetable";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import { useFormatters } from "@/i18n/use-formatters";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { ClassSession, Listing } from "@/types/api.generated";

interface EditableClassRowProps {
  listing: Listing;
  classSession: ClassSession;
  onEdit: () => void;
  onDuplicate: () => void;
}

export function EditableClassRow({
  listing,
  classSession,
  onEdit,
  onDuplicate,
}: EditableClassRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDetails, formatTimeRange, formatWeekday } = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const deletion = useDeleteClassSession(classSession.id);

  const { title, dayOfWeek, startMin, endMin, coachId } = classSession;
  const description = formatDetails([
    title,
    formatWeekday(dayOfWeek),
    formatTimeRange(startMin, endMin),
  ]);

  function deleteClass(): Promise<void> {
    return runConfirmedAction({
      title: t("timetableEditor.deleteTitle"),
      message: description,
      confirmLabel: t("common.delete"),
      successMessage: t("timetableEditor.deleted"),
      action: deletion.mutateAsync,
    });
  }

  return (
    <Row aria-busy={deletion.isPending} style={[styles.row, deletion.isPending && styles.busyRow]}>
      <ScalePressable
        accessibilityHint={t("timetableEditor.editClass")}
        onPress={onEdit}
        style={styles.summary}
      >
        <ClassSessionRow
          classSession={classSession}
          detail={listing.coaches.find(({ id }) => id === coachId)?.name}
          showsSport={listing.sports.length > 1}
          isNarrow
        />
      </ScalePressable>
      <MenuButton
        label={t("timetableEditor.classActions", { description })}
        title={title}
        actions={[
          { icon: "create-outline", label: t("timetableEditor.editClass"), onPress: onEdit },
          {
            icon: "copy-outline",
            label: t("timetableEditor.duplicateClass"),
            onPress: onDuplicate,
          },
          {
            icon: "trash-outline",
            label: t("timetableEditor.deleteClass"),
            onPress: deleteClass,
            isDestructive: true,
          },
        ]}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingEnd: SPACING.xs, borderRadius: RADIUS.row, backgroundColor: colors.surface },
  busyRow: { opacity: 0.4, pointerEvents: "none" },
  summary: { flex: 1 },
}));
