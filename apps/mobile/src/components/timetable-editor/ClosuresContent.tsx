import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer } from "@/components/ui/Footer";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import type { ClosureValues } from "@/domain/forms/timetable-forms";
import { getEidSuggestion } from "@/domain/timetable-dates";
import { useSuggestedRamadanDates } from "@/hooks/timetable-editor/use-timetable";
import type { Refetch } from "@/hooks/ui/use-refresh-control";
import { useFormatters } from "@/i18n/use-formatters";
import type { Listing } from "@/types/api.generated";
import { ClosureForm } from "./ClosureForm";
import { ClosureRow } from "./ClosureRow";

interface ClosuresContentProps {
  listing: Listing;
  onRefresh: Refetch;
}

export function ClosuresContent({ listing, onRefresh }: ClosuresContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useCurrentTime().now.date;
  const ramadanDates = useSuggestedRamadanDates().data;
  const [formValues, setFormValues] = useState<ClosureValues | null>(null);

  const closures = listing.closures.filter(({ endDate }) => endDate >= today);
  const eidDates = ramadanDates && getEidSuggestion(ramadanDates, closures, today);

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {closures.length === 0 ? (
          <EmptyState
            icon="lock-closed-outline"
            title={t("timetableEditor.closures.emptyTitle")}
            message={t("timetableEditor.closures.explanation")}
          />
        ) : (
          <>
            <Text color="secondaryText">{t("timetableEditor.closures.explanation")}</Text>
            <Column gap="sm">
              {closures.map((closure) => (
                <ClosureRow key={closure.id} closure={closure} today={today} />
              ))}
            </Column>
          </>
        )}
        {eidDates && (
          <Section variant="quiet" title={t("timetableEditor.closures.suggestion")}>
            <ListRow
              leading={<IconTile icon="moon" />}
              title={t("timetableEditor.closures.eidQuestion")}
              subtitle={t("timetableEditor.closures.eidDates", {
                dates: formatDateRange(eidDates.startDate, eidDates.endDate),
              })}
              onPress={() =>
                setFormValues({ ...eidDates, note: t("timetableEditor.closures.eidNote") })
              }
            />
          </Section>
        )}
      </ScrollContent>
      <Footer>
        <Button
          icon="add"
          label={t("timetableEditor.closures.add")}
          onPress={() => setFormValues({ startDate: today, endDate: today, note: "" })}
        />
      </Footer>
      {formValues && (
        <Sheet onClose={() => setFormValues(null)}>
          <ClosureForm
            gymId={listing.id}
            initialValues={formValues}
            onSaved={() => setFormValues(null)}
          />
        </Sheet>
      )}
    </>
  );
}
