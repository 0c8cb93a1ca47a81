import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/Section";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { AccountRow } from "./AccountRow";

export function ActivitySections(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <>
      {isSignedIn && (
        <Section variant="quiet" title={t("account.sections.training")}>
          <AccountRow destination="reviews" />
        </Section>
      )}
      <Section variant="quiet" title={t("account.sections.business")}>
        <AccountRow destination="listings" />
        <AccountRow destination="coachProfile" />
      </Section>
    </>
  );
}
