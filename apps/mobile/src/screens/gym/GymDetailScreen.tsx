import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GymDetailContent } from "@/components/gym/GymDetailContent";
import { GymDetailSkeleton } from "@/components/gym/GymDetailSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useGym, useGymReviews } from "@/hooks/gym/use-gyms";
import { isNotFoundError } from "@/lib/api-error";
import type { ScreenProps } from "@/navigation/routes";

export function GymDetailScreen({ route, navigation }: ScreenProps<"GymDetail">): ReactNode {
  const { t } = useTranslation();
  const { gymId, matchingClassSessionIds } = route.params;
  const gymQuery = useGym(gymId);
  const reviewsQuery = useGymReviews(gymId);

  if (gymQuery.data && !isNotFoundError(gymQuery.error)) {
    return (
      <GymDetailContent
        key={gymId}
        gym={gymQuery.data}
        matchingClassSessionIds={matchingClassSessionIds}
        onRefresh={() => {
          void reviewsQuery.refetch();
          return gymQuery.refetch();
        }}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <QueryView
          query={gymQuery}
          skeleton={<GymDetailSkeleton />}
          notFoundState={
            <EmptyState
              icon="storefront-outline"
              title={t("gym.notFoundTitle")}
              message={t("gym.notFoundMessage")}
              action={{
                label: t("gym.exploreGyms"),
                onPress: () => navigation.popTo("Tabs", { screen: "Explore" }),
              }}
            />
          }
        />
      </ScrollContent>
    </Screen>
  );
}
