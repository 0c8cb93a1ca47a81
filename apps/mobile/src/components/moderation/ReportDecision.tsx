import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Stack";
import { useToasts } from "@/context/toast-context";
import { useModeratorActions } from "@/hooks/moderation/use-moderator-actions";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import type { Report, ReportedContent } from "@/types/api.generated";
import type { Sanction } from "./SanctionForm";

export interface ReportDecisionProps {
  report: Report;
  onSanction: (sanction: Sanction) => void;
}

/** The two buttons that resolve a report. */
export function ReportDecision({
  report: { id, targetType, content },
  onSanction,
}: ReportDecisionProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToasts();
  const runConfirmedAction = useConfirmedAction();
  const { dismissReport, isPending: isDismissing } = useModeratorActions();
  const { removeContent, isPending: isRemoving } = useModeratorActions();

  function requestDismissal(): void {
    if (!content) {
      dismissReport(id).then(() => showSuccess(t("moderation.dismiss.done")), showError);
      return;
    }
    void runConfirmedAction({
      isDestructive: false,
      title: t("moderation.dismiss.title"),
      message: t("moderation.dismiss.message"),
      confirmLabel: t("moderation.dismiss.confirm"),
      successMessage: t("moderation.dismiss.done"),
      action: () => dismissReport(id),
    });
  }

  function upholdReport({ gym, contentHash }: ReportedContent): void {
    if (targetType === "gym") {
      if (gym) onSanction({ kind: "suspend", id: gym.id, name: gym.name });
      return;
    }
    void runConfirmedAction({
      title: t(`moderation.remove.${targetType}.title`),
      message: t(`moderation.remove.${targetType}.message`),
      confirmLabel: t(`moderation.remove.${targetType}.confirm`),
      successMessage: t("moderation.remove.done"),
      action: () => removeContent(id, contentHash),
    });
  }

  return (
    <Row gap="sm">
      <Button
        variant="secondary"
        size="small"
        label={t("moderation.dismiss.action")}
        isLoading={isDismissing}
        isDisabled={isRemoving}
        onPress={requestDismissal}
        style={styles.button}
      />
      {content && (
        <Button
          variant="destructive"
          size="small"
          label={t(targetType === "gym" ? "moderation.suspend.action" : "moderation.remove.action")}
          isLoading={isRemoving}
          isDisabled={isDismissing}
          onPress={() => upholdReport(content)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
