import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Stack";
import { useConfirmation } from "@/context/confirmation-context";
import { useToasts } from "@/context/toast-context";
import type { ReplyTarget } from "@/domain/reply";
import { useDeleteReply } from "@/hooks/reply/use-replies";

interface ReplyActionsProps {
  target: ReplyTarget;
  hasReply: boolean;
  onEdit: () => void;
}

export function ReplyActions({ target, hasReply, onEdit }: ReplyActionsProps): ReactNode {
  const { t } = useTranslation();
  const { showError, showSuccess } = useToasts();
  const requestConfirmation = useConfirmation();
  const { mutateAsync: deleteReply, isPending } = useDeleteReply();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("dashboard.reply.deleteTitle"),
      message: t("dashboard.reply.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed)
      await deleteReply(target).then(() => showSuccess(t("dashboard.reply.deleted")), showError);
  }

  return (
    <Row gap="sm" wrap>
      <Button
        variant={hasReply ? "secondary" : "tinted"}
        size="small"
        icon={hasReply ? "create-outline" : "arrow-undo-outline"}
        label={t(hasReply ? "dashboard.reply.edit" : "dashboard.reply.add")}
        onPress={onEdit}
      />
      {hasReply && (
        <Button
          variant="destructiveText"
          size="small"
          label={t("dashboard.reply.delete")}
          isLoading={isPending}
          onPress={confirmDeletion}
        />
      )}
    </Row>
  );
}
