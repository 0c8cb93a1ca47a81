import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";

export function SuspensionNotice({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" icon="ban" title={t("listing.notices.suspendedTitle")}>
      <Column gap="xs">
        <Text align="script">{reason}</Text>
        <Text variant="caption" color="secondaryText">
          {t("listing.notices.suspendedHelp")}
        </Text>
      </Column>
    </Notice>
  );
}
