import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { InvitationSheet } from "@/components/coach-profile/InvitationSheet";
import { JoinableGymRow, type JoinableGym } from "@/components/coach-profile/JoinableGymRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SearchField } from "@/components/ui/SearchField";
import { Section } from "@/components/ui/Section";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { Column } from "@/components/ui/Stack";
import { EMPTY_FILTERS } from "@/domain/gym-filters";
import { cleanText } from "@/domain/typed-input";
import { useCoachProfile } from "@/hooks/coach-profile/use-coach-profile";
import { useGymList } from "@/hooks/gym/use-gyms";
import { useListings } from "@/hooks/listing/use-listings";
import { useDebouncedValue } from "@/hooks/ui/use-debounced-value";
import type { ScreenProps } from "@/navigation/routes";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";

export function CoachGymSearchScreen({ navigation }: ScreenProps<"CoachGymSearch">): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [selectedGym, setSelectedGym] = useState<JoinableGym | null>(null);
  const query = useDebouncedValue(cleanText(searchText));
  const gymsQuery = useGymList({ filters: EMPTY_FILTERS, position: null, query });
  const linkedGyms = useCoachProfile().data?.gyms;
  const ownGyms = useListings().data ?? [];

  const renderGym = useCallback(
    ({ item }: { item: JoinableGym }) => (
      <JoinableGymRow gym={item} linkedGyms={linkedGyms} onSelect={setSelectedGym} />
    ),
    [linkedGyms],
  );

  // A draft is in no search result, so the user's own gyms have a section of their own.
  const ownGymsHeader = (
    <Column gap="xl" style={styles.header}>
      <Section variant="quiet" title={t("coachProfile.search.ownGyms")}>
        {ownGyms.map((gym) => (
          <JoinableGymRow
            key={gym.id}
            gym={gym}
            linkedGyms={linkedGyms}
            onSelect={setSelectedGym}
          />
        ))}
      </Section>
      <Section variant="quiet" title={t("coachProfile.search.allGyms")} />
    </Column>
  );

  return (
    <Screen>
      <ScreenHeader title={t("coachProfile.gyms.join")} />
      <View style={styles.search}>
        <SearchField
          autoFocus
          placeholder={t("coachProfile.search.placeholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        query={gymsQuery}
        renderItem={renderGym}
        header={query === "" && ownGyms.length > 0 ? ownGymsHeader : undefined}
        skeleton={<RowsSkeleton rowCount={6} />}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t("coachProfile.search.emptyTitle")}
            message={t("coachProfile.search.emptyMessage")}
          />
        }
      />
      {selectedGym && (
        <InvitationSheet
          gym={selectedGym}
          purpose="join"
          onClose={() => setSelectedGym(null)}
          onSent={navigation.goBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md },
  header: { paddingBottom: SPACING.sm },
});
