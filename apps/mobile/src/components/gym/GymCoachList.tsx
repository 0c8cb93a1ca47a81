import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { RatingLabel } from "@/components/rating/RatingLabel";
import { Avatar } from "@/components/ui/Avatar";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Section } from "@/components/ui/Section";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { PAGE_MARGIN, RADIUS, SPACING } from "@/theme/metrics";
import type { CoachSummary } from "@/types/api.generated";

export function GymCoachList({ coaches }: { coaches: readonly CoachSummary[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (coaches.length === 0) return null;

  return (
    <Section title={t("gym.coaches")}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.row}
      >
        {coaches.map((coach) => (
          <ScalePressable
            key={coach.id}
            onPress={() => navigation.navigate("CoachDetail", { coachId: coach.id })}
            style={styles.card}
          >
            <Avatar name={coach.name} photoUrl={coach.photo?.thumbnailUrl} />
            <Column style={styles.text}>
              <Text weight="semibold" numberOfLines={1}>
                {coach.name}
              </Text>
              <RatingLabel ratingAvg={coach.ratingAvg} ratingCount={coach.ratingCount} />
            </Column>
          </ScalePressable>
        ))}
      </ScrollView>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { marginHorizontal: -PAGE_MARGIN },
  row: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADIUS.row,
    backgroundColor: colors.surface,
  },
  text: { maxWidth: 180 },
}));
