import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuButton } from "@/components/ui/MenuButton";
import { useAccountGate } from "@/context/account-gate-context";
import { useBlockReviewer } from "@/hooks/moderation/use-blocks";
import { useReportActionBuilder } from "@/hooks/moderation/use-report-action-builder";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import type { CoachReview, Review } from "@/types/api.generated";

interface ReviewMenuProps {
  review: Review | CoachReview;
  /** Omits "Report reply", where the user is the author of any reply. */
  isOwnReply?: boolean;
}

export function ReviewMenu({ review, isOwnReply = false }: ReviewMenuProps): ReactNode {
  const { t } = useTranslation();
  const { requireAccount } = useAccountGate();
  const buildReportAction = useReportActionBuilder();
  const runConfirmedAction = useConfirmedAction();
  const { mutateAsync: blockReviewer } = useBlockReviewer();
  const name = review.displayName;
  const reviewId = "reviewId" in review ? review.reviewId : review.id;

  function confirmBlock(): void {
    void runConfirmedAction({
      title: t("moderation.block.title", { name }),
      message: t("moderation.block.message"),
      confirmLabel: t("moderation.block.confirm"),
      successMessage: t("moderation.block.done", { name }),
      action: () => blockReviewer({ reviewId, displayName: name }),
    });
  }

  return (
    <MenuButton
      // An open menu must close when a list recycles this component for another review.
      key={review.id}
      label={t("moderation.reviewMenu.label", { name })}
      title={t("moderation.reviewMenu.title", { name })}
      actions={[
        buildReportAction("review", reviewId),
        ...(review.reply === null || isOwnReply ? [] : [buildReportAction("reply", review.id)]),
        buildReportAction("reviewer", reviewId),
        {
          icon: "ban-outline",
          label: t("moderation.block.action"),
          isDestructive: true,
          onPress: () => requireAccount(confirmBlock),
        },
      ]}
    />
  );
}
