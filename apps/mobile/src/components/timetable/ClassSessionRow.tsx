import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LiveBadge } from "@/components/gym/LiveBadge";
import { Column, Row } from "@/components/ui/Stack";
import { Tag, TagGroup } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { useIsNarrow } from "@/hooks/ui/use-is-narrow";
import { useFormatters } from "@/i18n/use-formatters";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS } from "@/theme/metrics";
import type { ClassSession } from "@/types/api.generated";

interface ClassSessionRowProps {
  classSession: ClassSession;
  /** Follows the level: the coach's name, or the gym's on a coach's page. */
  detail?: string;
  /** For a gym with several sports, where a title such as "Sparring" does not say which. */
  showsSport?: boolean;
  isLive?: boolean;
  /** Puts the price under the title, which leaves the end of the row free. */
  isNarrow?: boolean;
}

export function ClassSessionRow({
  classSession,
  detail,
  showsSport = false,
  isLive = false,
  isNarrow = false,
}: ClassSessionRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAmount, formatDetails, formatPrice, formatTime } = useFormatters();
  const hasPriceColumn = !useIsNarrow() && !isNarrow;

  const { title, isWomenOnly, isForKids, priceEgp } = classSession;
  const sportName = t(`common.sports.${classSession.sport}`);
  const isSportInTitle = title.toLowerCase().includes(sportName.toLowerCase());
  const levelName = t(`common.levels.${classSession.level}`);

  return (
    <Row gap="md" style={[styles.row, isLive && styles.liveRow]}>
      <Column style={styles.times}>
        <Text weight="semibold">{formatTime(classSession.startMin)}</Text>
        <Text variant="caption" color="secondaryText">
          {formatTime(classSession.endMin)}
        </Text>
      </Column>
      <Column fill gap="xs">
        <Column>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {formatDetails([showsSport && !isSportInTitle && sportName, levelName, detail])}
          </Text>
          {!hasPriceColumn && (
            <Text variant="caption" weight="semibold">
              {formatPrice(classSession)}
            </Text>
          )}
        </Column>
        {(isLive || isWomenOnly || isForKids) && (
          <TagGroup>
            {isLive && <LiveBadge />}
            {isWomenOnly && <Tag label={t("common.womenOnly")} />}
            {isForKids && <Tag label={t("common.forKids")} />}
          </TagGroup>
        )}
      </Column>
      {hasPriceColumn && (
        <Column align="flex-end">
          {priceEgp !== null && <Text weight="semibold">{formatAmount(priceEgp)}</Text>}
          {priceEgp !== 0 && (
            <Text
              variant="caption"
              color="secondaryText"
              align="end"
              style={priceEgp === null && styles.missingPrice}
            >
              {priceEgp === null
                ? t("formats.askForPrice")
                : t(`formats.priceUnit.${classSession.priceUnit}`)}
            </Text>
          )}
        </Column>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    padding: 13,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  liveRow: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  times: { minWidth: 68 },
  missingPrice: { maxWidth: 56 },
}));
