import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Stack";
import type { ReplyTarget } from "@/domain/reply";
import { useDeleteReply } from "@/hooks/reply/use-replies";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";

interface ReplyActionsProps {
  target: ReplyTarget;
  hasReply: boolean;
  onEdit: () => void;
}

export function ReplyActions({ target, hasReply, onEdit }: ReplyActionsProps): ReactNode {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const { mutateAsync: deleteReply, isPending } = useDeleteReply();

  function confirmDeletion(): Promise<void> {
    return runConfirmedAction({
      title: t("dashboard.reply.deleteTitle"),
      message: t("dashboard.reply.deleteMessage"),
      confirmLabel: t("common.delete"),
      successMessage: t("dashboard.reply.deleted"),
      action: () => deleteReply(target),
    });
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
