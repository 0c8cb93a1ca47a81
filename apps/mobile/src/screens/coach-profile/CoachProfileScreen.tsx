import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { CoachIntroduction } from "@/components/coach-profile/CoachIntroduction";
import {
  CoachProfileOverview,
  CoachProfileSkeleton,
} from "@/components/coach-profile/CoachProfileOverview";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useCoachProfile } from "@/hooks/coach-profile/use-coach-profile";
import type { ScreenProps } from "@/navigation/routes";

export function CoachProfileScreen({ navigation }: ScreenProps<"CoachProfile">): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useCoachProfile();

  return (
    <Screen>
      <ScreenHeader title={t("coachProfile.title")} />
      <ScrollContent onRefresh={profileQuery.refetch}>
        <AccountQueryView query={profileQuery} skeleton={<CoachProfileSkeleton />}>
          {(profile) =>
            profile ? <CoachProfileOverview profile={profile} /> : <CoachIntroduction />
          }
        </AccountQueryView>
      </ScrollContent>
      {profileQuery.data === null && (
        <Footer>
          <Button
            label={t("coachProfile.introduction.create")}
            onPress={() => navigation.navigate("CoachProfileEditor")}
          />
        </Footer>
      )}
      {profileQuery.data && (
        <Footer>
          <Button
            icon="add"
            label={t("coachProfile.gyms.join")}
            onPress={() => navigation.navigate("CoachGymSearch")}
          />
        </Footer>
      )}
    </Screen>
  );
}
