import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Stars } from "@/components/rating/Stars";
import { Avatar } from "@/components/ui/Avatar";
import { RemoteImage } from "@/components/ui/RemoteImage";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { isolateLeftToRight } from "@/domain/text-script";
import { formatWhatsappNumber } from "@/domain/whatsapp-number";
import { useFormatters } from "@/i18n/use-formatters";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { ReportedContent, ReportTargetType } from "@/types/api.generated";

interface ReportedContentViewProps {
  targetType: ReportTargetType;
  content: ReportedContent;
}

export function ReportedContentView({ targetType, content }: ReportedContentViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatters();
  const styles = useStyles();
  const authorName = content.author.displayName ?? t("moderation.unnamedUser");
  const pageName = content.coach?.name ?? content.gym?.name ?? authorName;
  const isMessage = targetType === "review" || targetType === "reply";
  const title = isMessage ? authorName : pageName;
  const subtitle = isMessage
    ? formatDetails([content.coach && t("coach.reply"), content.gym?.name])
    : t("moderation.queue.account", { name: authorName });

  return (
    <Column gap="md" style={styles.frame}>
      <Row gap="md">
        <Avatar name={title} />
        <Column fill>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
      </Row>
      {content.photo && (
        <View
          accessible
          role="img"
          aria-label={t("moderation.queue.targets.photo")}
          style={styles.photo}
        >
          <RemoteImage url={content.photo.url} contentFit="contain" />
        </View>
      )}
      {content.rating !== null && <Stars rating={content.rating} />}
      {content.reviewText !== null && (
        <Column style={styles.quote}>
          <Text variant="caption" weight="semibold" color="secondaryText">
            {t("moderation.queue.inReplyTo")}
          </Text>
          <Text variant="caption" color="secondaryText" align="script">
            {content.reviewText}
          </Text>
        </Column>
      )}
      {content.paragraphs.map((paragraph, index) => (
        <Text key={index} align="script">
          {paragraph}
        </Text>
      ))}
      {content.whatsapp !== null && (
        <Text variant="caption" color="secondaryText">
          {t("moderation.queue.whatsapp", {
            number: isolateLeftToRight(formatWhatsappNumber(content.whatsapp)),
          })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  photo: {
    aspectRatio: 3 / 2,
    borderRadius: SPACING.md,
    overflow: "hidden",
    backgroundColor: colors.input,
  },
  quote: { paddingStart: SPACING.md, borderStartWidth: 2, borderColor: colors.border },
}));
