import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Sheet } from "@/components/ui/Sheet";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { getTimetable } from "@/domain/timetable";
import type { DateRange } from "@/domain/timetable-dates";
import { useDeleteRamadanTimetable } from "@/hooks/timetable-editor/use-timetable";
import { useConfirmedAction } from "@/hooks/ui/use-confirmed-action";
import { useIsNarrow } from "@/hooks/ui/use-is-narrow";
import { useFormatters } from "@/i18n/use-formatters";
import type { Listing } from "@/types/api.generated";
import { RamadanDatesForm } from "./RamadanDatesForm";
import { RamadanShiftForm } from "./RamadanShiftForm";

interface RamadanCardProps {
  listing: Listing;
  dates: DateRange;
  /** The dates that a timetable from an earlier year is offered again with. */
  suggestedDates: DateRange | undefined;
}

function getStatus(
  { startDate, endDate }: DateRange,
  today: string,
): "upcoming" | "active" | "ended" {
  if (today < startDate) return "upcoming";
  return today <= endDate ? "active" : "ended";
}

export function RamadanCard({
  listing,
  dates,
  suggestedDates = dates,
}: RamadanCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const deletion = useDeleteRamadanTimetable(listing.id);
  const [openSheet, setOpenSheet] = useState<"dates" | "shift" | null>(null);
  const status = getStatus(dates, useCurrentTime().now.date);
  const isNarrow = useIsNarrow();
  const hasEnded = status === "ended";

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function removeTimetable(): Promise<void> {
    return runConfirmedAction({
      title: t("timetableEditor.ramadan.removeTitle"),
      message: t("timetableEditor.ramadan.removeMessage"),
      confirmLabel: t("timetableEditor.remove"),
      successMessage: t("timetableEditor.ramadan.removed"),
      action: deletion.mutateAsync,
    });
  }

  return (
    <Card>
      <Row gap="md">
        {!isNarrow && <IconTile icon="moon" tone={hasEnded ? "neutral" : "accent"} />}
        <Column fill>
          <Text variant="cardTitle">{formatDateRange(dates.startDate, dates.endDate)}</Text>
          <Text variant="caption" color={status === "active" ? "accent" : "secondaryText"}>
            {t(`timetableEditor.ramadan.status.${status}`)}
          </Text>
        </Column>
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="secondaryText"
          label={t("timetableEditor.ramadan.remove")}
          isDisabled={deletion.isPending}
          onPress={removeTimetable}
        />
      </Row>
      <Row gap="sm" wrap>
        <Button
          variant={hasEnded ? "tinted" : "secondary"}
          size="small"
          label={t(
            hasEnded ? "timetableEditor.ramadan.reuse" : "timetableEditor.ramadan.changeDates",
          )}
          onPress={() => setOpenSheet("dates")}
          style={styles.action}
        />
        <Button
          variant="secondary"
          size="small"
          label={t("timetableEditor.shift.open")}
          isDisabled={getTimetable(listing, "ramadan").length === 0}
          onPress={() => setOpenSheet("shift")}
          style={styles.action}
        />
      </Row>
      {openSheet === "dates" && (
        <Sheet onClose={closeSheet}>
          <RamadanDatesForm
            gymId={listing.id}
            initialDates={hasEnded ? suggestedDates : dates}
            onSaved={closeSheet}
          />
        </Sheet>
      )}
      {openSheet === "shift" && (
        <Sheet isFullHeight onClose={closeSheet}>
          <RamadanShiftForm listing={listing} onSaved={closeSheet} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
