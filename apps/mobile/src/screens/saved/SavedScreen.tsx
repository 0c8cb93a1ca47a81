import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GymCard, GymCardsSkeleton } from "@/components/gym/GymCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { TabHeader } from "@/components/ui/TabHeader";
import { useAccountGate } from "@/context/account-gate-context";
import { useIsSignedIn } from "@/hooks/auth/use-is-signed-in";
import { useSavedGyms } from "@/hooks/saved/use-saved-gyms";
import type { Gym } from "@/types/api.generated";

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen>
      <TabHeader title={t("common.tabs.Saved")} />
      {isSignedIn ? <SavedGymList /> : <SignInPrompt />}
    </Screen>
  );
}

function SavedGymList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useSavedGyms()}
      renderItem={renderGym}
      skeleton={<GymCardsSkeleton />}
      emptyState={
        <EmptyState
          icon="heart-outline"
          title={t("account.saved.emptyTitle")}
          message={t("account.saved.emptyMessage")}
          action={{
            label: t("gym.exploreGyms"),
            onPress: () => navigation.navigate("Tabs", { screen: "Explore" }),
          }}
        />
      }
    />
  );
}

function renderGym({ item }: { item: Gym }): ReactElement {
  return <GymCard gym={item} />;
}

function SignInPrompt(): ReactNode {
  const { t } = useTranslation();
  const { openSignIn } = useAccountGate();
  return (
    <ScrollContent>
      <EmptyState
        icon="heart-outline"
        title={t("account.saved.emptyTitle")}
        message={t("account.saved.signedOutMessage")}
        action={{ label: t("auth.signIn"), onPress: openSignIn }}
      />
    </ScrollContent>
  );
}
