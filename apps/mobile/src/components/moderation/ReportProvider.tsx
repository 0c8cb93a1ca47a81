import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { useAccountGate } from "@/context/account-gate-context";
import { useDependencies } from "@/context/dependencies-context";
import { ReportContext, type OpenReport, type ReportSubject } from "@/context/report-context";
import { ReportForm } from "./ReportForm";

/** Holds the report sheet above the screens, because signing in remounts every review card. */
export function ReportProvider({ children }: { children: ReactNode }): ReactNode {
  const { requireAccount } = useAccountGate();
  const { haptics } = useDependencies();
  const [subject, setSubject] = useState<ReportSubject | null>(null);
  const [isSent, setIsSent] = useState(false);

  const openReport = useCallback<OpenReport>(
    (nextSubject) => requireAccount(() => setSubject(nextSubject)),
    [requireAccount],
  );

  function confirmReport(): void {
    haptics.playOutcome("success");
    setSubject(null);
    setIsSent(true);
  }

  return (
    <ReportContext value={openReport}>
      {children}
      {subject && (
        <Sheet isFullHeight onClose={() => setSubject(null)}>
          <ReportForm subject={subject} onSent={confirmReport} />
        </Sheet>
      )}
      {isSent && <ReportSentSheet onClose={() => setIsSent(false)} />}
    </ReportContext>
  );
}

function ReportSentSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      <SheetLayout
        title={t("moderation.report.sentTitle")}
        footer={<Button label={t("common.done")} onPress={onClose} />}
      >
        <Notice
          icon="shield-checkmark"
          title={t("moderation.report.nextStepTitle")}
          message={t("moderation.report.nextStepMessage")}
        />
      </SheetLayout>
    </Sheet>
  );
}
