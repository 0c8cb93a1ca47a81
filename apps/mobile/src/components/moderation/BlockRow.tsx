import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { useToasts } from "@/context/toast-context";
import { useDeleteBlock } from "@/hooks/moderation/use-blocks";
import type { Block } from "@/types/api.generated";

export function BlockRow({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToasts();
  const { mutateAsync: deleteBlock, isPending } = useDeleteBlock();
  const name = block.displayName;

  function unblockReviewer(): void {
    deleteBlock(block.id).then(
      () => showSuccess(t("moderation.unblock.done", { name })),
      showError,
    );
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t("moderation.unblock.action")}
          accessibilityLabel={t("moderation.unblock.label", { name })}
          isLoading={isPending}
          onPress={unblockReviewer}
        />
      }
    />
  );
}
