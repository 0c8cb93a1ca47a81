import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { LEGAL_PAGES, useOpenLegalPage } from "@/hooks/account/use-open-legal-page";
import { SPACING } from "@/theme/metrics";

export function TermsNotice(): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Column>
      <Text variant="caption" color="secondaryText">
        {t("auth.termsNotice")}
      </Text>
      <Row wrap style={{ columnGap: SPACING.xxl }}>
        {LEGAL_PAGES.map((page) => (
          <TextLink
            key={page}
            role="link"
            label={t(`account.legalPages.${page}`)}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </Row>
    </Column>
  );
}
