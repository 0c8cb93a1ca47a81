import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Row } from "@/components/ui/Stack";
import { buildDirectionsUrl, buildWhatsAppUrl } from "@/domain/external-urls";
import { useSendTapEvent } from "@/hooks/gym/use-gym-events";
import { useOpenUrl } from "@/hooks/ui/use-open-url";
import type { Gym } from "@/types/api.generated";

export function GymContactFooter({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const sendTapEvent = useSendTapEvent(gym.id);

  // Each event starts before its link opens, because the system may suspend this app afterwards.
  function openWhatsApp(): void {
    sendTapEvent("whatsapp");
    openUrl(buildWhatsAppUrl(gym.whatsapp, t("gym.greeting", { name: gym.name })));
  }

  function openDirections(): void {
    sendTapEvent("directions");
    openUrl(buildDirectionsUrl(gym));
  }

  return (
    <View>
      <OfflineBanner />
      <Footer>
        <Row gap="sm" wrap>
          <Button
            icon="logo-whatsapp"
            label={t("gym.whatsApp")}
            onPress={openWhatsApp}
            style={styles.mainButton}
          />
          <Button
            variant="secondary"
            icon="navigate"
            label={t("gym.directions")}
            onPress={openDirections}
            style={styles.secondaryButton}
          />
        </Row>
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({ mainButton: { flexGrow: 4 }, secondaryButton: { flexGrow: 1 } });
