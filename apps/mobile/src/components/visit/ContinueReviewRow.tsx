import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnusedVisits } from "@/hooks/visit/use-visits";
import { UnusedVisitRow } from "./UnusedVisitRow";

/** Renders only while the user has an unused visit at the gym. It replaces the current screen. */
export function ContinueReviewRow({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = useUnusedVisits().data?.find(({ gym }) => gym.id === gymId);
  if (!visit) return null;

  return (
    <UnusedVisitRow
      visit={visit}
      title={t("visit.continueReview")}
      onPress={() =>
        navigation.dispatch(StackActions.replace("WriteReview", { gymId, visitId: visit.id }))
      }
    />
  );
}
