import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AccountQueryView } from "@/components/auth/AccountQueryView";
import { CoachProfileForm } from "@/components/coach-profile/CoachProfileForm";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { Column } from "@/components/ui/Stack";
import { useCoachProfile } from "@/hooks/coach-profile/use-coach-profile";
import { PAGE_MARGIN, RADIUS, SIZE } from "@/theme/metrics";

export function CoachProfileEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useCoachProfile();
  const isNew = profileQuery.data === null;

  return (
    <Screen>
      <ScreenHeader
        backKind="close"
        title={t(isNew ? "coachProfile.editor.createTitle" : "coachProfile.editor.editTitle")}
      />
      <AccountQueryView query={profileQuery} skeleton={<EditorSkeleton />}>
        {(profile) => <CoachProfileForm profile={profile} />}
      </AccountQueryView>
    </Screen>
  );
}

function EditorSkeleton(): ReactNode {
  return (
    <Column gap="xxxl" align="center" style={styles.skeleton}>
      <Skeleton width={104} height={104} radius={RADIUS.pill} />
      <Skeleton width="100%" height={SIZE.field} />
      <Skeleton width="100%" height={2 * SIZE.touchTarget} />
      <Skeleton width="100%" height={SIZE.field} />
    </Column>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: PAGE_MARGIN } });
