import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RatingInput } from "@/components/rating/RatingInput";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { ReviewValues } from "@/domain/forms/review-form";
import { useAnnouncement } from "@/hooks/ui/use-announcement";

interface GymRatingFieldProps {
  control: Control<ReviewValues>;
  gymName: string;
}

export function GymRatingField({ control, gymName }: GymRatingFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "rating" });
  const question = t("review.question", { name: gymName });
  const ratingName = t("review.ratingNames", { returnObjects: true })[field.value] ?? "";
  const error = fieldState.error?.message;
  useAnnouncement(error);

  return (
    <Column gap="xs" align="center">
      <Text role="heading" variant="section" align="center">
        {question}
      </Text>
      <RatingInput label={question} rating={field.value} starSize={42} onSelect={field.onChange} />
      <Text
        role={error ? "alert" : undefined}
        weight="semibold"
        color={error ? "danger" : "secondaryText"}
        align="center"
      >
        {error ?? ratingName}
      </Text>
    </Column>
  );
}
