import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TimetableKindSelector } from "@/components/timetable/TimetableKindSelector";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer } from "@/components/ui/Footer";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Sheet } from "@/components/ui/Sheet";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { type ClassDraft, createClassDraft, getClassDraft } from "@/domain/class-draft";
import { getTimetableKind } from "@/domain/timetable";
import { getRamadanDates } from "@/domain/timetable-dates";
import type { Refetch } from "@/hooks/ui/use-refresh-control";
import type { ClassSession, Listing, Sport } from "@/types/api.generated";
import { AddClassForm } from "./AddClassForm";
import { ClosuresLink } from "./ClosuresLink";
import { EditClassForm } from "./EditClassForm";
import { RamadanPanel } from "./RamadanPanel";
import { TimetableWeek } from "./TimetableWeek";

type ClassTask = { kind: "add" } | { kind: "edit" | "duplicate"; classSession: ClassSession };

interface TimetableEditorContentProps {
  listing: Listing;
  /** The sport that a first class starts with. */
  defaultSport: Sport;
  onRefresh: Refetch;
}

export function TimetableEditorContent({
  listing,
  defaultSport,
  onRefresh,
}: TimetableEditorContentProps): ReactNode {
  const { t } = useTranslation();
  const { now } = useCurrentTime();
  const [selectedKind, setSelectedKind] = useState(() => getTimetableKind(listing, now.date));
  const [dayOfWeek, setDayOfWeek] = useState(now.dayOfWeek);
  const [task, setTask] = useState<ClassTask | null>(null);
  const [lastDraft, setLastDraft] = useState<ClassDraft | null>(null);

  const ramadanDates = getRamadanDates(listing);
  const isEmpty = listing.classSessions.length === 0 && ramadanDates === null;
  const timetableKind = isEmpty ? "regular" : selectedKind;
  const isRamadan = timetableKind === "ramadan";
  const needsRamadanSetup = isRamadan && ramadanDates === null;
  const addLabel = t(isRamadan ? "timetableEditor.addRamadanClass" : "timetableEditor.addClass");

  function showSavedClass(draft: ClassDraft): void {
    if (!draft.daysOfWeek.includes(dayOfWeek)) setDayOfWeek(Math.min(...draft.daysOfWeek));
    setSelectedKind(timetableKind);
    setLastDraft(draft);
    setTask(null);
  }

  return (
    <>
      <ScrollContent gap="lg" onRefresh={onRefresh}>
        {isEmpty ? (
          <EmptyState
            icon="calendar-outline"
            title={t("timetableEditor.emptyTitle")}
            message={t("timetableEditor.emptyMessage")}
          />
        ) : (
          <TimetableKindSelector value={timetableKind} onChange={setSelectedKind} />
        )}
        {isRamadan && <RamadanPanel listing={listing} />}
        {!isEmpty && !needsRamadanSetup && (
          <>
            <TimetableWeek
              listing={listing}
              timetableKind={timetableKind}
              dayOfWeek={dayOfWeek}
              onSelectDay={setDayOfWeek}
              onEdit={(classSession) => setTask({ kind: "edit", classSession })}
              onDuplicate={(classSession) => setTask({ kind: "duplicate", classSession })}
            />
            <ClosuresLink listing={listing} />
          </>
        )}
      </ScrollContent>
      {!needsRamadanSetup && (
        <Footer>
          <Button icon="add" label={addLabel} onPress={() => setTask({ kind: "add" })} />
        </Footer>
      )}
      {task && (
        <Sheet isFullHeight onClose={() => setTask(null)}>
          {task.kind === "edit" ? (
            <EditClassForm
              listing={listing}
              classSession={task.classSession}
              onSaved={showSavedClass}
            />
          ) : (
            <AddClassForm
              listing={listing}
              timetableKind={timetableKind}
              title={task.kind === "add" ? addLabel : t("timetableEditor.duplicateClass")}
              initialDraft={
                task.kind === "add"
                  ? createClassDraft(defaultSport, dayOfWeek, lastDraft)
                  : { ...getClassDraft(task.classSession), daysOfWeek: [] }
              }
              onSaved={showSavedClass}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
