import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Footer } from "@/components/ui/Footer";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useDependencies } from "@/context/dependencies-context";
import { useToasts } from "@/context/toast-context";
import { getConfirmableCoordinates } from "@/domain/pin-placement";
import { useUpdateGym } from "@/hooks/listing/use-gym-editing";
import { usePinPlacement } from "@/hooks/listing/use-pin-placement";
import { useUnsavedChangesGuard } from "@/hooks/ui/use-unsaved-changes-guard";
import { useColors } from "@/theme/color-scheme-context";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { PAGE_MARGIN, RADIUS, SIZE, SPACING } from "@/theme/metrics";
import type { Listing } from "@/types/api.generated";
import { LocationFailureNotice } from "./LocationFailureNotice";
import { PinMap } from "./PinMap";

export function PinEditor({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { MapView } = useDependencies().maps;
  const { showSuccess } = useToasts();
  const updateGym = useUpdateGym(listing.id);
  const { placement, locationFailure, ...pin } = usePinPlacement(listing);
  const coordinates = getConfirmableCoordinates(placement);
  const source = placement?.source ?? "none";
  const guidance = t(`listing.pin.guidance.${source}`, { returnObjects: true });
  const { allowLeaving } = useUnsavedChangesGuard(source === "map" || source === "device");

  function savePin(): void {
    if (!coordinates) return;
    updateGym.mutate(coordinates, {
      onSuccess: () => {
        showSuccess(t("listing.pin.saved"));
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  const positionButtonProps = {
    icon: "locate",
    label: t("listing.pin.usePosition"),
    isLoading: pin.isReadingPosition,
    onPress: pin.placeAtDevice,
  } as const;

  return (
    <>
      {MapView ? (
        <View style={styles.map}>
          {placement ? (
            <PinMap
              MapView={MapView}
              placement={placement}
              bottomInset={SIZE.touchTarget + SPACING.md}
              onPlace={pin.placeOnMap}
            />
          ) : (
            pin.isSearchingAddress && <AddressSearchIndicator />
          )}
          <Button
            {...positionButtonProps}
            variant="secondary"
            size="small"
            style={styles.mapButton}
          />
        </View>
      ) : (
        <ScrollContent>
          <EmptyState
            icon={source === "device" ? "checkmark-circle" : "location-outline"}
            {...guidance}
          >
            <Button
              {...positionButtonProps}
              variant={placement ? "secondary" : "primary"}
              size="medium"
            />
          </EmptyState>
        </ScrollContent>
      )}
      <Footer>
        {locationFailure && <LocationFailureNotice failure={locationFailure} />}
        {MapView && !locationFailure && (placement || !pin.isSearchingAddress) && (
          <Column aria-live="polite" style={styles.guidance}>
            <Text variant="cardTitle" color={coordinates ? "text" : "warning"}>
              {guidance.title}
            </Text>
            <Text variant="caption" color="secondaryText">
              {guidance.message}
            </Text>
          </Column>
        )}
        <ErrorNotice error={updateGym.error} />
        <Button
          label={t("listing.pin.confirm")}
          isDisabled={!coordinates}
          isLoading={updateGym.isPending}
          onPress={savePin}
        />
        {MapView && source === "saved" && (
          <Button
            variant="text"
            size="small"
            label={t("listing.pin.moveToAddress")}
            isLoading={pin.isSearchingAddress}
            onPress={pin.placeAtAddress}
          />
        )}
        {MapView && (
          <Text variant="label" weight="regular" color="secondaryText" align="center">
            {t("listing.pin.credit")}
          </Text>
        )}
      </Footer>
    </>
  );
}

function AddressSearchIndicator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column fill gap="md" align="center" justify="center">
      <ActivityIndicator aria-hidden color={useColors().accent} />
      <Text color="secondaryText">{t("listing.pin.searching")}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: {
    flex: 1,
    overflow: "hidden",
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  mapButton: {
    position: "absolute",
    bottom: SPACING.md,
    start: PAGE_MARGIN,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  guidance: { paddingBottom: SPACING.xs },
}));
