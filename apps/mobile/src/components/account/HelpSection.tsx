import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { LEGAL_PAGES, useOpenLegalPage } from "@/hooks/account/use-open-legal-page";
import { SupportRow } from "./SupportRow";

const LEGAL_PAGE_ICONS = {
  terms: "document-text-outline",
  privacy: "lock-closed-outline",
} as const;

export function HelpSection(): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Section variant="quiet" title={t("account.sections.about")}>
      <SupportRow />
      {LEGAL_PAGES.map((page) => (
        <ListRow
          key={page}
          leading={<IconTile icon={LEGAL_PAGE_ICONS[page]} />}
          title={t(`account.legalPages.${page}`)}
          trailing={<Icon name="open-outline" size={18} color="secondaryText" />}
          onPress={() => openLegalPage(page)}
        />
      ))}
    </Section>
  );
}
