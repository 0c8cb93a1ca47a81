import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { Sheet } from "@/components/ui/Sheet";
import { Skeleton } from "@/components/ui/Skeleton";
import { getRamadanDates, type DateRange } from "@/domain/timetable-dates";
import { useSuggestedRamadanDates } from "@/hooks/timetable-editor/use-timetable";
import { useFormatters } from "@/i18n/use-formatters";
import { RADIUS } from "@/theme/metrics";
import type { Listing } from "@/types/api.generated";
import { RamadanCard } from "./RamadanCard";
import { RamadanSetupForm } from "./RamadanSetupForm";

/** Offers to set up the Ramadan timetable, or shows the dates and actions of the existing one. */
export function RamadanPanel({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const suggestionQuery = useSuggestedRamadanDates();
  const [setupDates, setSetupDates] = useState<DateRange | null>(null);
  const dates = getRamadanDates(listing);

  return (
    <>
      {dates ? (
        <RamadanCard listing={listing} dates={dates} suggestedDates={suggestionQuery.data} />
      ) : (
        <QueryView
          query={suggestionQuery}
          skeleton={<Skeleton height={320} radius={RADIUS.card} />}
        >
          {(suggestedDates) => (
            <EmptyState
              icon="moon"
              title={t("timetableEditor.ramadan.introTitle")}
              message={t("timetableEditor.ramadan.introMessage", {
                dates: formatDateRange(suggestedDates.startDate, suggestedDates.endDate),
              })}
              action={{
                label: t("timetableEditor.ramadan.setUp"),
                onPress: () => setSetupDates(suggestedDates),
              }}
            />
          )}
        </QueryView>
      )}
      {setupDates && (
        <Sheet isFullHeight onClose={() => setSetupDates(null)}>
          <RamadanSetupForm
            listing={listing}
            suggestedDates={setupDates}
            onSaved={() => setSetupDates(null)}
          />
        </Sheet>
      )}
    </>
  );
}
