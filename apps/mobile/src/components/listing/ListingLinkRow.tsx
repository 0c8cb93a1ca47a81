import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Stack";
import { Tag } from "@/components/ui/Tag";
import type { ListingLink } from "@/domain/listing";
import { useLinkSummaries } from "@/hooks/listing/use-link-summaries";
import { usePhotoUploads } from "@/hooks/listing/use-photo-uploads";
import { SPACING } from "@/theme/metrics";
import type { Listing } from "@/types/api.generated";
import { InvitationsTag } from "./InvitationsTag";
import { LISTING_LINKS } from "./listing-links";

interface ListingLinkRowProps {
  listing: Listing;
  link: ListingLink;
  /** Replaces the link's icon. */
  leading?: ReactNode;
}

export function ListingLinkRow({ listing, link, leading }: ListingLinkRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { routeName, icon } = LISTING_LINKS[link];
  return (
    <ListRow
      leading={leading ?? <IconTile icon={icon} />}
      title={t(`listing.links.${link}`)}
      subtitle={useLinkSummaries(listing)[link]}
      onPress={() => navigation.navigate(routeName, { gymId: listing.id })}
    >
      {link === "photos" && <UploadStatus gymId={listing.id} />}
      {link === "coaches" && listing.pendingInvitationCount > 0 && (
        <Row style={styles.status}>
          <InvitationsTag count={listing.pendingInvitationCount} />
        </Row>
      )}
    </ListRow>
  );
}

function UploadStatus({ gymId }: { gymId: string }): ReactNode {
  const { t } = useTranslation();
  const uploads = usePhotoUploads(gymId);
  if (uploads.length === 0) return null;
  return (
    <Row style={styles.status}>
      {uploads.some(({ error }) => error) ? (
        <Tag tone="danger" icon="alert-circle" label={t("listing.photos.uploadStates.failed")} />
      ) : (
        <Tag icon="cloud-upload-outline" label={t("listing.photos.uploadStates.uploading")} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ status: { paddingTop: SPACING.xs } });
