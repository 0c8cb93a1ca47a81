import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { countDoneSteps, SETUP_STEPS } from "@/domain/listing";
import { useLinkSummaries } from "@/hooks/listing/use-link-summaries";
import { useFormatters } from "@/i18n/use-formatters";
import { SPACING } from "@/theme/metrics";
import type { Listing } from "@/types/api.generated";
import { InvitationsTag } from "./InvitationsTag";
import { ListingSummary } from "./ListingSummary";
import { SuspensionNotice } from "./SuspensionNotice";
import { TimetableConfirmationNotice } from "./TimetableConfirmationNotice";

export function ListingCard({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const summaries = useLinkSummaries(listing);
  return (
    <Card>
      <ScalePressable
        onPress={() => navigation.navigate("Listing", { gymId: listing.id })}
        style={styles.link}
      >
        <ListingSummary listing={listing}>
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        </ListingSummary>
        {listing.status === "draft" ? (
          <DraftProgress listing={listing} />
        ) : (
          <>
            <Divider />
            <Row wrap gap="sm" justify="space-between">
              <Row gap="sm" style={styles.shrinking}>
                <Icon name="calendar-outline" size={16} color="accent" />
                <Text variant="caption" color="secondaryText" style={styles.shrinking}>
                  {summaries.timetable}
                </Text>
              </Row>
              <InvitationsTag count={listing.pendingInvitationCount} />
            </Row>
          </>
        )}
      </ScalePressable>
      {listing.suspensionReason !== null && <SuspensionNotice reason={listing.suspensionReason} />}
      {listing.isTimetableConfirmationDue && <TimetableConfirmationNotice gymId={listing.id} />}
    </Card>
  );
}

function DraftProgress({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const requirements = formatList(
    listing.missingRequirements.map((requirement) => t(`listing.requirements.${requirement}`)),
  );
  return (
    <>
      <ProgressBar fraction={countDoneSteps(listing) / SETUP_STEPS.length} />
      <Text variant="caption" weight="medium" color={requirements ? "text" : "accent"}>
        {requirements ? t("listing.stillNeeds", { requirements }) : t("listing.setup.ready")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ link: { gap: SPACING.md }, shrinking: { flexShrink: 1 } });
