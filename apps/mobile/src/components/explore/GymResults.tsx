import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GymCard, GymCardsSkeleton } from "@/components/gym/GymCard";
import { PagedList } from "@/components/ui/PagedList";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { GymSearch } from "@/domain/gym-filters";
import { useGymList } from "@/hooks/gym/use-gyms";
import { useFormatters } from "@/i18n/use-formatters";
import type { GymListItem } from "@/types/api.generated";
import { CoachResults } from "./CoachResults";

interface GymResultsProps {
  search: GymSearch;
  emptyState: ReactNode;
}

export function GymResults({ search, emptyState }: GymResultsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatters();
  const gymsQuery = useGymList(search);
  const count = gymsQuery.data?.pages[0]?.totalCount ?? 0;

  return (
    <PagedList
      query={gymsQuery}
      scrollResetKey={search}
      renderItem={renderGym}
      skeleton={<GymCardsSkeleton />}
      emptyState={emptyState}
      header={
        <Column gap="lg" style={styles.header}>
          {search.query !== "" && <CoachResults query={search.query} />}
          {count > 0 && (
            <Text aria-live="polite" variant="caption" color="secondaryText">
              {formatDetails([
                t("explore.gymCount", { count }),
                search.position && t("explore.nearestFirst"),
              ])}
            </Text>
          )}
        </Column>
      }
    />
  );
}

function renderGym({ item }: { item: GymListItem }): ReactElement {
  return <GymCard gym={item} />;
}

const styles = StyleSheet.create({ header: { paddingTop: 2, paddingBottom: 10 } });
