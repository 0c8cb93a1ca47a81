import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/components/ui/IconTile";
import { List } from "@/components/ui/List";
import { ListRow } from "@/components/ui/ListRow";
import { NextPageStatus } from "@/components/ui/NextPageStatus";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { useFilters } from "@/hooks/filters/use-filters";
import { useNowSections, type NowQuery } from "@/hooks/now/use-now-sections";
import type { ScheduledClassesQuery } from "@/hooks/now/use-scheduled-classes";
import { SPACING } from "@/theme/metrics";
import type { ScheduledClass } from "@/types/api.generated";
import { NoClassesState } from "./NoClassesState";
import { ScheduledClassCard, ScheduledClassesSkeleton } from "./ScheduledClassCard";

type NowRow =
  | { id: string; type: "class"; scheduledClass: ScheduledClass }
  | { id: string; type: "nextPage"; query: ScheduledClassesQuery }
  | { id: string; type: "startingSoonHeading"; isNothingRunning: boolean };

export function NowList(): ReactNode {
  const nowQuery = useNowSections();
  return (
    <List
      data={buildRows(nowQuery)}
      scrollResetKey={useFilters().filters}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      onRefresh={nowQuery.refetch}
      ListEmptyComponent={
        <QueryView query={nowQuery} skeleton={<ScheduledClassesSkeleton />}>
          {() => <NoClassesState />}
        </QueryView>
      }
    />
  );
}

function buildRows({ data: sections, incompleteQueries }: NowQuery): NowRow[] {
  if (!sections) return [];
  const runningRows = buildSectionRows("running", sections.running, incompleteQueries.running);
  if (sections.startingSoon.length === 0) return runningRows;
  return [
    ...runningRows,
    { id: "heading", type: "startingSoonHeading", isNothingRunning: runningRows.length === 0 },
    ...buildSectionRows("startingSoon", sections.startingSoon, incompleteQueries.startingSoon),
  ];
}

function buildSectionRows(
  sectionName: string,
  scheduledClasses: ScheduledClass[],
  incompleteQuery: ScheduledClassesQuery | null,
): NowRow[] {
  const rows = scheduledClasses.map((scheduledClass): NowRow => ({
    id: scheduledClass.id,
    type: "class",
    scheduledClass,
  }));
  if (incompleteQuery) rows.push({ id: sectionName, type: "nextPage", query: incompleteQuery });
  return rows;
}

function renderRow({ item: row }: { item: NowRow }): ReactElement {
  switch (row.type) {
    case "class":
      return <ScheduledClassCard scheduledClass={row.scheduledClass} />;
    case "nextPage":
      return <NextPageStatus query={row.query} />;
    case "startingSoonHeading":
      return <StartingSoonHeading isNothingRunning={row.isNothingRunning} />;
  }
}

function StartingSoonHeading({ isNothingRunning }: { isNothingRunning: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {isNothingRunning && (
        <ListRow
          leading={<IconTile icon="hourglass-outline" />}
          title={t("now.emptyTitle")}
          subtitle={t("now.seeBelow")}
        />
      )}
      <View style={styles.heading}>
        <Section title={t("now.startingSoon")} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.lg } });
