import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer } from "@/components/ui/Footer";
import type { IconName } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import type { Tone } from "@/theme/colors";
import { ContinueReviewRow } from "./ContinueReviewRow";

export interface ScanMessageContent {
  icon: IconName;
  title: string;
  message: string;
}

interface ScanMessageProps extends ScanMessageContent {
  gymId: string;
  tone: Tone;
  /** The buttons of the footer. */
  children: ReactNode;
}

/** The page of Scan visit code in each state that shows no camera. */
export function ScanMessage({ gymId, children, ...content }: ScanMessageProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(content.title);
  return (
    <Screen>
      <ScreenHeader backKind="close" title={t("visit.title")} />
      <ScrollContent>
        <EmptyState {...content} />
      </ScrollContent>
      <Footer>
        <ContinueReviewRow gymId={gymId} />
        {children}
      </Footer>
    </Screen>
  );
}
