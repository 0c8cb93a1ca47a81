import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { type MenuAction, MenuButton } from "@/components/ui/MenuButton";
import { RemoteImage } from "@/components/ui/RemoteImage";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Row } from "@/components/ui/Stack";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import type { PhotoUpload } from "@/hooks/listing/use-photo-uploads";
import { useColors } from "@/theme/color-scheme-context";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { Photo } from "@/types/api.generated";

export function PhotoGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().grid}>{children}</View>;
}

interface SavedPhotoTileProps {
  photo: Photo;
  index: number;
  isLast: boolean;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

export function SavedPhotoTile({
  photo,
  index,
  isLast,
  onMove,
  onRemove,
}: SavedPhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCover = index === 0;
  const position = index + 1;

  const actions: MenuAction[] = [];
  if (!isCover) {
    actions.push({
      icon: "star-outline",
      label: t("listing.photos.makeCover"),
      onPress: () => onMove(0),
    });
    actions.push({
      icon: "arrow-up",
      label: t("listing.photos.moveEarlier"),
      onPress: () => onMove(index - 1),
    });
  }
  if (!isLast) {
    actions.push({
      icon: "arrow-down",
      label: t("listing.photos.moveLater"),
      onPress: () => onMove(index + 1),
    });
  }
  actions.push({
    icon: "trash-outline",
    label: t("listing.photos.remove"),
    isDestructive: true,
    onPress: onRemove,
  });

  return (
    <View style={[styles.tile, isCover && styles.coverTile]}>
      <RemoteImage url={photo.thumbnailUrl} />
      <Row justify={isCover ? "space-between" : "flex-end"} style={styles.toolbar}>
        {isCover && <Tag icon="star" label={t("listing.photos.cover")} />}
        <MenuButton
          variant="overPhoto"
          label={t("listing.photos.options", { position })}
          title={t("listing.photos.name", { position })}
          actions={actions}
        />
      </Row>
    </View>
  );
}

interface UploadTileProps {
  upload: PhotoUpload;
  index: number;
  onRetry: () => void;
  onDiscard: () => void;
}

export function UploadTile({ upload, index, onRetry, onDiscard }: UploadTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const position = index + 1;
  return (
    <View style={[styles.tile, index === 0 && styles.coverTile]}>
      <RemoteImage url={upload.uri} />
      <View style={[styles.centered, styles.scrim]}>
        {upload.status === "uploading" && <ActivityIndicator aria-hidden color={colors.onScrim} />}
        {upload.status === "waiting" && <Icon name="time-outline" color="onScrim" />}
        <Text variant="caption" weight="semibold" color="onScrim" align="center">
          {t(`listing.photos.uploadStates.${upload.status}`)}
        </Text>
        {upload.status === "failed" && (
          <Row gap="sm">
            <IconButton
              icon="refresh"
              label={t("listing.photos.retryUpload", { position })}
              onPress={onRetry}
            />
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t("listing.photos.discardUpload", { position })}
              onPress={onDiscard}
            />
          </Row>
        )}
      </View>
    </View>
  );
}

interface AddPhotoTileProps {
  isLoading: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ isLoading, onPress }: AddPhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <ScalePressable
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.tile, styles.centered, styles.addTile]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="add" size={28} color="accent" />
      )}
      <Text weight="semibold" color="accent" align="center">
        {t("listing.photos.add")}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: 10 },
  tile: {
    width: "48.5%",
    aspectRatio: 5 / 4,
    overflow: "hidden",
    borderRadius: RADIUS.row,
    backgroundColor: colors.surface,
  },
  coverTile: { width: "100%", aspectRatio: 16 / 9, borderRadius: RADIUS.card },
  addTile: { borderWidth: 1.5, borderStyle: "dashed", borderColor: colors.accent },
  toolbar: { padding: SPACING.sm, paddingStart: SPACING.md },
  centered: { alignItems: "center", justifyContent: "center", gap: SPACING.xs },
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
