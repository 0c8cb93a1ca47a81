import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { RemoteImage } from "@/components/ui/RemoteImage";
import { Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useColors } from "@/theme/color-scheme-context";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { PAGE_MARGIN, RADIUS, SPACING } from "@/theme/metrics";
import type { Gym } from "@/types/api.generated";
import { GymCover } from "./GymCover";
import { GymLiveBadge } from "./LiveBadge";

export const HERO_HEIGHT = 320;
/** The gym's name starts this far inside the photo, where it has faded into the page. */
const TITLE_OVERLAP = SPACING.lg;

/** The photos at the top of Gym detail. */
export function GymHero({ gym }: { gym: Gym }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.hero}>
      {gym.photos.length > 0 ? (
        <PhotoPager gym={gym} />
      ) : (
        <GymCover photo={null} sport={gym.sports[0]} drawingScale={0.6} />
      )}
      <LinearGradient
        colors={[colors.scrim, colors.transparentScrim]}
        style={[styles.overlay, styles.topFade]}
      />
      <LinearGradient
        colors={[colors.transparentBackground, colors.background]}
        locations={[0, 0.95]}
        style={[styles.overlay, styles.bottomFade]}
      />
      <Row style={[styles.overlay, styles.badges]}>
        <GymLiveBadge schedule={gym} />
        {gym.photos.length > 1 && (
          <Row aria-hidden gap="xs" style={styles.photoCount}>
            <Icon name="images-outline" size={14} color="onScrim" />
            <Text variant="caption" weight="medium" color="onScrim">
              {gym.photos.length}
            </Text>
          </Row>
        )}
      </Row>
    </View>
  );
}

function PhotoPager({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  return (
    <ScrollView horizontal pagingEnabled showsHorizontalScrollIndicator={false}>
      {gym.photos.map((photo, photoIndex) => (
        <Pressable
          key={photo.id}
          role="button"
          aria-label={t("gym.photos.open", { position: photoIndex + 1, total: gym.photos.length })}
          onPress={() => navigation.navigate("GymPhotos", { gymId: gym.id, photoIndex })}
          style={{ width, height: HERO_HEIGHT }}
        >
          {/* Only the first photo loads in full here; the viewer loads the others on demand. */}
          <RemoteImage
            url={photoIndex === 0 ? photo.url : photo.thumbnailUrl}
            placeholderUrl={photo.thumbnailUrl}
          />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { height: HERO_HEIGHT, marginBottom: -TITLE_OVERLAP, backgroundColor: colors.input },
  overlay: { position: "absolute", start: 0, end: 0, pointerEvents: "none" },
  topFade: { top: 0, height: 110 },
  bottomFade: { bottom: 0, height: 130 },
  badges: { bottom: TITLE_OVERLAP + SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  photoCount: {
    minHeight: 25,
    marginStart: "auto",
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
}));
