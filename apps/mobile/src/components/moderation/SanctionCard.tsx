import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { QuoteBlock } from "@/components/ui/QuoteBlock";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { useModeratorActions } from "@/hooks/moderation/use-moderator-actions";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import { useFormatters } from "@/i18n/use-formatters";
import type { Sanction } from "./SanctionForm";

interface SanctionCardProps extends Sanction {
  leading: ReactNode;
  reason: string | null;
  startedAt: string;
  /** Replaces the button that ends the sanction. */
  notice?: ReactNode;
}

export function SanctionCard({
  kind,
  id,
  name,
  leading,
  reason,
  startedAt,
  notice,
}: SanctionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { toCairoTime } = useCurrentTime();
  const runConfirmedAction = useConfirmedAction();
  const { restoreGym, unbanUser, isPending } = useModeratorActions();
  const reversal = kind === "ban" ? "unban" : "restore";

  function confirmReversal(): void {
    void runConfirmedAction({
      isDestructive: false,
      title: t(`moderation.${reversal}.title`, { name }),
      message: t(`moderation.${reversal}.message`),
      confirmLabel: t(`moderation.${reversal}.confirm`),
      successMessage: t(`moderation.${reversal}.done`, { name }),
      action: () => (kind === "ban" ? unbanUser(id) : restoreGym(id)),
    });
  }

  return (
    <Card>
      <Row gap="md">
        {leading}
        <Column fill>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t(`moderation.${kind}.since`, { date: formatDate(toCairoTime(startedAt).date) })}
          </Text>
        </Column>
      </Row>
      {reason !== null && <QuoteBlock title={t("moderation.reason")} text={reason} />}
      {notice ?? (
        <Button
          variant="tinted"
          size="small"
          label={t(`moderation.${reversal}.action`)}
          accessibilityLabel={t(`moderation.${reversal}.label`, { name })}
          isLoading={isPending}
          onPress={confirmReversal}
        />
      )}
    </Card>
  );
}
