import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RatingDistribution } from "@/components/rating/RatingDistribution";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useAccountGate } from "@/context/account-gate-context";
import type { Gym } from "@/types/api.generated";

/** The gym's rating, how reviews are verified, and the way to write one. */
export function GymReviewSummary({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requireAccount } = useAccountGate();
  const openScanner = (): void => navigation.navigate("ScanVisitCode", { gymId: gym.id });

  return (
    <Card>
      {gym.ratingCount > 0 ? (
        <RatingDistribution gym={gym} />
      ) : (
        <Row gap="md">
          <IconTile icon="star-outline" />
          <Column fill>
            <Text variant="cardTitle">{t("gym.reviews.emptyTitle")}</Text>
            <Text variant="caption" color="secondaryText">
              {t("gym.reviews.emptyMessage")}
            </Text>
          </Column>
        </Row>
      )}
      <Text variant="caption" color="secondaryText">
        {t("gym.reviews.explanation")}
      </Text>
      <Button
        variant="tinted"
        size="medium"
        icon="scan-outline"
        label={t("gym.reviews.write")}
        onPress={() => requireAccount(openScanner)}
      />
    </Card>
  );
}
