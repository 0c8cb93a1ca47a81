import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RatingLabel } from "@/components/rating/RatingLabel";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useCoachSearch } from "@/hooks/coach/use-coaches";
import { useFormatters } from "@/i18n/use-formatters";
import { flattenPages } from "@/lib/paging";

/** The coaches whose name matches the search, above the gyms. */
export function CoachResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatList } = useFormatters();
  const coachesQuery = useCoachSearch(query);
  const coaches = flattenPages(coachesQuery.data);
  if (coaches.length === 0) return null;

  return (
    <Column gap="sm">
      <Text role="heading" variant="caption" color="secondaryText">
        {t("explore.coachResults")}
      </Text>
      {coaches.map((coach) => (
        <ListRow
          key={coach.id}
          leading={<Avatar name={coach.name} photoUrl={coach.photo?.thumbnailUrl} />}
          title={coach.name}
          subtitle={formatList(
            coach.gymNames.length > 0
              ? coach.gymNames
              : coach.sports.map((sport) => t(`common.sports.${sport}`)),
          )}
          trailing={<RatingLabel ratingAvg={coach.ratingAvg} ratingCount={coach.ratingCount} />}
          onPress={() => navigation.navigate("CoachDetail", { coachId: coach.id })}
        />
      ))}
      {coachesQuery.hasNextPage && (
        <Button
          variant="text"
          size="small"
          label={t("explore.moreCoaches")}
          isLoading={coachesQuery.isFetchingNextPage}
          onPress={coachesQuery.fetchNextPage}
        />
      )}
    </Column>
  );
}
