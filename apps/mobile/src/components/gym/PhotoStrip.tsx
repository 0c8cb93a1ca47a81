import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { RemoteImage } from "@/components/ui/RemoteImage";
import { Selectable } from "@/components/ui/Selectable";
import { Row } from "@/components/ui/Stack";
import { useBottomPadding } from "@/hooks/ui/use-bottom-padding";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { PAGE_MARGIN, SIZE, SPACING } from "@/theme/metrics";
import type { Photo } from "@/types/api.generated";

interface PhotoStripProps {
  photos: readonly Photo[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PhotoStrip({ photos, selectedIndex, onSelect }: PhotoStripProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const fitsOneRow = getRowWidth(photos.length) <= useWindowDimensions().width - 2 * PAGE_MARGIN;
  // Two rows are balanced, so that the second never holds a single thumbnail.
  const width = getRowWidth(fitsOneRow ? photos.length : Math.ceil(photos.length / 2));
  return (
    <Row
      role="radiogroup"
      gap="sm"
      justify="center"
      wrap
      style={[styles.strip, { width, paddingBottom }]}
    >
      {photos.map((photo, index) => (
        <Selectable
          key={photo.id}
          role="radio"
          label={t("gym.photos.open", { position: index + 1, total: photos.length })}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}
        >
          <RemoteImage url={photo.thumbnailUrl} />
        </Selectable>
      ))}
    </Row>
  );
}

function getRowWidth(thumbnailCount: number): number {
  return thumbnailCount * (SIZE.compactButton + SPACING.sm);
}

const useStyles = createThemedStyles((colors) => ({
  strip: { alignSelf: "center" },
  thumbnail: {
    width: SIZE.compactButton,
    height: SIZE.compactButton,
    overflow: "hidden",
    opacity: 0.55,
    borderRadius: 14,
  },
  selectedThumbnail: { opacity: 1, borderWidth: 2, borderColor: colors.accent },
}));
