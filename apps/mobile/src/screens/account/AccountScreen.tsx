import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PreferenceSections } from "@/components/account/PreferenceSections";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { TabHeader } from "@/components/ui/TabHeader";

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("common.tabs.Account")} />
      <ScrollContent>
        <PreferenceSections />
      </ScrollContent>
    </Screen>
  );
}
