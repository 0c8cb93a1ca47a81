import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ScannerProps } from "@/adapters/camera";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useDependencies } from "@/context/dependencies-context";
import { useGym } from "@/hooks/gym/use-gyms";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { ColorSchemeContext } from "@/theme/color-scheme-context";
import { COLORS } from "@/theme/colors";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";
import { ContinueReviewRow } from "./ContinueReviewRow";
import { ScanFrame } from "./ScanFrame";

interface ViewfinderProps extends Pick<ScannerProps, "onScan" | "onError"> {
  gymId: string;
  isChecking: boolean;
}

export function Viewfinder({ gymId, isChecking, onScan, onError }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { Scanner } = useDependencies().camera;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const name = useGym(gymId).data?.name;
  const instruction = name ? t("visit.instruction", { name }) : t("visit.instructionWithoutName");
  useAnnouncement(isChecking ? t("visit.checkingTitle") : undefined);

  return (
    <ColorSchemeContext value="dark">
      <View style={styles.page}>
        {isFocused && <StatusBar style="light" />}
        {isFocused && <Scanner isTorchOn={isTorchOn} onScan={onScan} onError={onError} />}
        <Column justify="space-between" style={[styles.top, { paddingTop: insets.top }]}>
          <ScreenHeader backKind="close" backVariant="overPhoto">
            <IconButton
              variant="overPhoto"
              icon={isTorchOn ? "flashlight" : "flashlight-outline"}
              color={isTorchOn ? "accent" : undefined}
              label={t(isTorchOn ? "visit.torchOff" : "visit.torchOn")}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </ScreenHeader>
          <Column gap="xs" style={styles.titles}>
            <Text
              role="heading"
              variant="title"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(isChecking ? "visit.checkingTitle" : "visit.title")}
            </Text>
            <Text align="center" numberOfLines={2}>
              {isChecking ? t("visit.checkingMessage") : instruction}
            </Text>
          </Column>
        </Column>
        <ScanFrame isChecking={isChecking} />
        <Column
          gap="sm"
          justify="flex-end"
          style={[styles.bottom, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          {isChecking ? (
            <PrivacyNote />
          ) : (
            <ContinueReviewRow gymId={gymId} fallback={<PrivacyNote />} />
          )}
        </Column>
      </View>
    </ColorSchemeContext>
  );
}

function PrivacyNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.privacyNote}>
      <Row gap="md">
        <IconTile icon="shield-checkmark" />
        <Column fill>
          <Text variant="caption" color="secondaryText">
            {t("visit.privacy")}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.dark.background },
  top: { minHeight: "31%", backgroundColor: COLORS.dark.scrim },
  titles: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.xl },
  bottom: { flex: 1, paddingHorizontal: PAGE_MARGIN, backgroundColor: COLORS.dark.scrim },
  privacyNote: { paddingHorizontal: 14, paddingVertical: SPACING.md },
});
