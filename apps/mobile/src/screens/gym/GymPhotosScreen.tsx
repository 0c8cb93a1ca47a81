import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PhotoStrip } from "@/components/gym/PhotoStrip";
import { ZoomablePhoto } from "@/components/gym/ZoomablePhoto";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Column } from "@/components/ui/Stack";
import { useOpenReport } from "@/context/report-context";
import { useGym } from "@/hooks/gym/use-gyms";
import type { ScreenProps } from "@/navigation/routes";
import { ColorSchemeContext } from "@/theme/color-scheme-context";

export function GymPhotosScreen({ route }: ScreenProps<"GymPhotos">): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const openReport = useOpenReport();
  const photos = useGym(route.params.gymId).data?.photos ?? [];
  const [requestedIndex, setRequestedIndex] = useState(route.params.photoIndex);
  const photoIndex = Math.max(0, Math.min(requestedIndex, photos.length - 1));
  const photo = photos[photoIndex];

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>
        <ScreenHeader
          backKind="close"
          title={t("gym.photos.position", { position: photoIndex + 1, total: photos.length })}
        >
          {photo && (
            <IconButton
              icon="flag-outline"
              label={t("moderation.report.actions.photo")}
              onPress={() => openReport({ kind: "photo", targetId: photo.id })}
            />
          )}
        </ScreenHeader>
        <Column fill>
          {photo && (
            <ZoomablePhoto
              key={photo.id}
              photo={photo}
              onSwipe={(indexChange) => setRequestedIndex(photoIndex + indexChange)}
            />
          )}
        </Column>
        <PhotoStrip photos={photos} selectedIndex={photoIndex} onSelect={setRequestedIndex} />
      </Screen>
    </ColorSchemeContext>
  );
}
