import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { QuoteBlock } from "@/components/ui/QuoteBlock";
import { Column, Row } from "@/components/ui/Stack";
import { Tag, TagGroup } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { getReportFlags } from "@/domain/report-flags";
import { useFormatters } from "@/i18n/use-formatters";
import { SPACING } from "@/theme/metrics";
import { ReportCardMenu } from "./ReportCardMenu";
import { ReportDecision, type ReportDecisionProps } from "./ReportDecision";
import { ReportedContentView } from "./ReportedContentView";

const TARGET_ICONS = {
  gym: "storefront-outline",
  photo: "image-outline",
  coach: "person-outline",
  review: "star-outline",
  reply: "chatbubble-outline",
} as const;

export function ReportCard({ report, onSanction }: ReportDecisionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails, formatList, formatTime } = useFormatters();
  const { date, minuteOfDay } = useCurrentTime().toCairoTime(report.createdAt);
  const { targetType, content, details } = report;
  const flags = getReportFlags(report);

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={TARGET_ICONS[targetType]} tone={content ? "warning" : "neutral"} />
        <Column fill>
          <Text role="heading" variant="cardTitle">
            {t(`moderation.reasons.${report.reason}.label`)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatDetails([
              t(`moderation.queue.targets.${targetType}`),
              formatList([formatDate(date), formatTime(minuteOfDay)]),
            ])}
          </Text>
        </Column>
        {content && (
          <View style={styles.menu}>
            <ReportCardMenu content={content} onSanction={onSanction} />
          </View>
        )}
      </Row>
      {flags.length > 0 && (
        <TagGroup>
          {flags.map((flag) => (
            <Tag key={flag} tone="warning" label={t(`moderation.queue.flags.${flag}`)} />
          ))}
        </TagGroup>
      )}
      {content ? (
        <ReportedContentView targetType={targetType} content={content} />
      ) : (
        <Notice
          tone="neutral"
          icon="trash-outline"
          title={t("moderation.queue.deletedTitle")}
          message={t("moderation.queue.deletedMessage")}
        />
      )}
      {details !== null && <QuoteBlock title={t("moderation.queue.details")} text={details} />}
      <ReportDecision report={report} onSanction={onSanction} />
    </Card>
  );
}

const styles = StyleSheet.create({ menu: { marginHorizontal: -SPACING.sm } });
