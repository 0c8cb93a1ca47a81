import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RatingInput } from "@/components/rating/RatingInput";
import { Avatar } from "@/components/ui/Avatar";
import { Field } from "@/components/ui/Field";
import { Section } from "@/components/ui/Section";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { NO_RATING, type ReviewValues, setCoachRating } from "@/domain/forms/review-form";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { CoachSummary } from "@/types/api.generated";

interface CoachRatingsFieldProps {
  control: Control<ReviewValues>;
  coaches: CoachSummary[];
}

export function CoachRatingsField({ control, coaches }: CoachRatingsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "coachRatings" });
  const { value: coachRatings, onChange } = field;
  const error = fieldState.error?.message;
  if (coaches.length === 0 && error === undefined) return null;

  return (
    <Section title={t("review.coachesTitle")} detail={t("review.optional")}>
      <Field error={error} hint={coachRatings.length > 0 ? t("review.clearHint") : undefined}>
        {coaches.map((coach) => (
          <CoachRatingRow
            key={coach.id}
            coach={coach}
            rating={coachRatings.find(({ coachId }) => coachId === coach.id)?.rating ?? NO_RATING}
            onChange={(rating) =>
              onChange(setCoachRating(coachRatings, { coachId: coach.id, rating }))
            }
          />
        ))}
      </Field>
    </Section>
  );
}

interface CoachRatingRowProps {
  coach: CoachSummary;
  rating: number;
  onChange: (rating: number) => void;
}

function CoachRatingRow({ coach, rating, onChange }: CoachRatingRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.row}>
      <Avatar name={coach.name} photoUrl={coach.photo?.thumbnailUrl} />
      <Column fill>
        <Text weight="semibold" numberOfLines={1} style={styles.name}>
          {coach.name}
        </Text>
        <RatingInput
          label={coach.name}
          rating={rating}
          starSize={28}
          onSelect={(selectedRating) =>
            onChange(selectedRating === rating ? NO_RATING : selectedRating)
          }
        />
      </Column>
    </Row>
  );
}

// The row has no end padding, so that five 44-point stars fit beside the avatar at 320 wide.
const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingStart: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.row,
    backgroundColor: colors.surface,
  },
  name: { paddingHorizontal: SPACING.sm },
}));
