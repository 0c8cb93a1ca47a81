import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GymThumbnail } from "@/components/gym/GymThumbnail";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useDeadlineFormatter } from "@/hooks/visit/use-deadline-formatter";
import type { Visit } from "@/types/api.generated";

interface UnusedVisitRowProps {
  visit: Visit;
  title: string;
  onPress: () => void;
}

export function UnusedVisitRow({ visit, title, onPress }: UnusedVisitRowProps): ReactNode {
  const { t } = useTranslation();
  const formatDeadline = useDeadlineFormatter();
  return (
    <ListRow
      title={title}
      leading={<GymThumbnail photo={visit.gym.photo} sport={visit.gym.sports[0]} size={44} />}
      onPress={onPress}
    >
      <Text variant="caption" color="accent">
        {t("review.mine.reviewBy", { deadline: formatDeadline(visit.reviewDeadline) })}
      </Text>
    </ListRow>
  );
}
