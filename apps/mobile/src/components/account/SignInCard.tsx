import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BrandMark } from "@/components/ui/BrandMark";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useAccountGate } from "@/context/account-gate-context";
import { useIsNarrow } from "@/hooks/ui/use-is-narrow";
import { SPACING } from "@/theme/metrics";

export function SignInCard(): ReactNode {
  const { t } = useTranslation();
  const { openSignIn } = useAccountGate();
  const isNarrow = useIsNarrow();
  return (
    <Card gap="xl" style={{ padding: SPACING.xl }}>
      <Row gap="md">
        <Column fill gap="xs">
          <Text role="heading" variant={isNarrow ? "section" : "heading"}>
            {t("account.signInTitle")}
          </Text>
          <Text color="secondaryText">{t("account.signInMessage")}</Text>
        </Column>
        <BrandMark size={isNarrow ? 44 : 64} />
      </Row>
      <Button size="medium" label={t("auth.signIn")} onPress={openSignIn} />
    </Card>
  );
}
