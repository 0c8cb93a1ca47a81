import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { TimetableEditorContent } from "@/components/timetable-editor/TimetableEditorContent";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { RowsSkeleton, Skeleton } from "@/components/ui/Skeleton";
import { useListing } from "@/hooks/listing/use-listings";
import type { ScreenProps } from "@/navigation/routes";
import { RADIUS, SIZE } from "@/theme/metrics";

export function TimetableEditorScreen({
  navigation,
  route,
}: ScreenProps<"TimetableEditor">): ReactNode {
  const { t } = useTranslation();
  const { gymId } = route.params;
  const listingQuery = useListing(gymId);
  const defaultSport = listingQuery.data?.sports[0];

  return (
    <Screen>
      <ScreenHeader title={t("gym.timetable.title")} subtitle={listingQuery.data?.name} />
      <AccountQueryView
        query={listingQuery}
        skeleton={
          <ScrollContent gap="lg">
            <Skeleton height={SIZE.compactButton} radius={RADIUS.pill} />
            <Skeleton height={SIZE.compactButton} />
            <Skeleton height={26} width="35%" />
            <RowsSkeleton />
          </ScrollContent>
        }
      >
        {(listing) =>
          defaultSport ? (
            <TimetableEditorContent
              listing={listing}
              defaultSport={defaultSport}
              onRefresh={listingQuery.refetch}
            />
          ) : (
            <EmptyState
              icon="barbell-outline"
              title={t("timetableEditor.noSportsTitle")}
              message={t("timetableEditor.noSportsMessage")}
              action={{
                label: t("timetableEditor.chooseSports"),
                onPress: () => navigation.navigate("GymEditor", { gymId }),
              }}
            />
          )
        }
      </AccountQueryView>
    </Screen>
  );
}
