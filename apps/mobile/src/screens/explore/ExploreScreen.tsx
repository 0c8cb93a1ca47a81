import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GymCard, GymCardsSkeleton } from "@/components/gym/GymCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useGymList } from "@/hooks/gym/use-gyms";
import { useStoreSelector } from "@/store/use-store-selector";
import type { GymListItem } from "@/types/api.generated";

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const { filters, position } = useStoreSelector((state) => state.filters);
  const gymsQuery = useGymList({ filters, position, query: "" });
  return (
    <Screen>
      <TabHeader title={t("explore.title")} />
      <PagedList
        query={gymsQuery}
        renderItem={renderGym}
        skeleton={<GymCardsSkeleton />}
        emptyState={
          <EmptyState
            icon="storefront-outline"
            title={t("explore.noGymsTitle")}
            message={t("explore.noGymsMessage")}
          />
        }
      />
    </Screen>
  );
}

function renderGym({ item }: { item: GymListItem }): ReactElement {
  return <GymCard gym={item} />;
}
