import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuButton } from "@/components/ui/MenuButton";
import { useAccountGate } from "@/context/account-gate-context";
import { useBlockReviewer } from "@/hooks/moderation/use-blocks";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import type { CoachReview, Review } from "@/types/api.generated";
import { useReportActionBuilder } from "./use-report-action-builder";

export function ReviewMenu({ review }: { review: Review | CoachReview }): ReactNode {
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
      label={t("moderation.reviewMenu.label", { name })}
      title={t("moderation.reviewMenu.title", { name })}
      actions={[
        buildReportAction("review", reviewId),
        ...(review.reply === null ? [] : [buildReportAction("reply", review.id)]),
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
