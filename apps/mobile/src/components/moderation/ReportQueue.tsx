import { useCallback, useState, type ReactNode } from "react";
import { Sheet } from "@/components/ui/Sheet";
import { useOpenReports } from "@/hooks/moderation/use-moderation-lists";
import type { Report } from "@/types/api.generated";
import { ModerationList } from "./ModerationList";
import { ReportCard } from "./ReportCard";
import { SanctionForm, type Sanction } from "./SanctionForm";

export function ReportQueue(): ReactNode {
  const reportsQuery = useOpenReports();
  // The form is outside the cards, so it survives when another moderator resolves its report.
  const [sanction, setSanction] = useState<Sanction | null>(null);

  const renderReport = useCallback(
    // The key keeps a pending action from moving to another report when the list recycles a row.
    ({ item }: { item: Report }) => (
      <ReportCard key={item.id} report={item} onSanction={setSanction} />
    ),
    [],
  );

  return (
    <>
      <ModerationList name="reports" query={reportsQuery} renderItem={renderReport} />
      {sanction && (
        <Sheet isFullHeight onClose={() => setSanction(null)}>
          <SanctionForm sanction={sanction} onDone={() => setSanction(null)} />
        </Sheet>
      )}
    </>
  );
}
