import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnusedVisits } from "@/hooks/visit/use-visits";
import { UnusedVisitRow } from "./UnusedVisitRow";

interface ContinueReviewRowProps {
  gymId: string;
  /** Rendered while the user has no unused visit at the gym. */
  fallback?: ReactNode;
}

export function ContinueReviewRow({ gymId, fallback }: ContinueReviewRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = useUnusedVisits().data?.find(({ gym }) => gym.id === gymId);
  if (!visit) return fallback;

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
