import type { ReactNode } from "react";
import { RatingLabel } from "@/components/rating/RatingLabel";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { getAddressParts } from "@/domain/area";
import { useAreaNames } from "@/hooks/area/use-governorates";
import { useFormatters } from "@/i18n/use-formatters";
import type { Gym } from "@/types/api.generated";
import { SportTags } from "./SportTags";

const LONG_NAME_LENGTH = 36;

/** The name, rating, address and sports under the photos. */
export function GymOverview({ gym }: { gym: Gym }): ReactNode {
  const { formatList } = useFormatters();
  const addressParts = getAddressParts(gym.address, useAreaNames(gym));
  return (
    <Column gap="sm">
      <Text role="heading" variant={gym.name.length > LONG_NAME_LENGTH ? "heading" : "title"}>
        {gym.name}
      </Text>
      <RatingLabel ratingAvg={gym.ratingAvg} ratingCount={gym.ratingCount} isDetailed />
      <Row gap="xs">
        <Icon name="location-outline" size={16} color="secondaryText" />
        <Column fill>
          <Text color="secondaryText" selectable>
            {formatList(addressParts)}
          </Text>
        </Column>
      </Row>
      <SportTags sports={gym.sports} />
    </Column>
  );
}
