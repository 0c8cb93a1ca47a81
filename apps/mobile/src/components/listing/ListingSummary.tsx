import type { ReactNode } from "react";
import { GymThumbnail } from "@/components/gym/GymThumbnail";
import { RatingLabel } from "@/components/rating/RatingLabel";
import { Skeleton } from "@/components/ui/Skeleton";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useAreaNames } from "@/hooks/area/use-governorates";
import { useIsNarrow } from "@/hooks/ui/use-is-narrow";
import { useFormatters } from "@/i18n/use-formatters";
import type { Listing } from "@/types/api.generated";
import { ListingStatusTag } from "./ListingStatusTag";

function useThumbnailSize(): number {
  return useIsNarrow() ? 56 : 84;
}

interface ListingSummaryProps {
  listing: Listing;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function ListingSummary({ listing, children }: ListingSummaryProps): ReactNode {
  const { formatList } = useFormatters();
  const areaNames = useAreaNames(listing);
  const thumbnailSize = useThumbnailSize();
  const { ratingAvg, ratingCount } = listing;
  return (
    <Row gap="md">
      <GymThumbnail photo={listing.photos[0]} sport={listing.sports[0]} size={thumbnailSize} />
      <Column fill gap="sm">
        <Column>
          <Text variant="cardTitle" numberOfLines={2}>
            {listing.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatList(areaNames)}
          </Text>
        </Column>
        <Row wrap gap="sm">
          <ListingStatusTag listing={listing} />
          {ratingCount > 0 && <RatingLabel ratingAvg={ratingAvg} ratingCount={ratingCount} />}
        </Row>
      </Column>
      {children}
    </Row>
  );
}

export function ListingSummarySkeleton(): ReactNode {
  const thumbnailSize = useThumbnailSize();
  return (
    <Row gap="md">
      <Skeleton width={thumbnailSize} height={thumbnailSize} />
      <Column fill gap="sm">
        <Skeleton width="70%" height={18} />
        <Skeleton width="40%" height={12} />
        <Skeleton width={88} height={25} />
      </Column>
    </Row>
  );
}
