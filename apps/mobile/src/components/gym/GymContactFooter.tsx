import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Row } from "@/components/ui/Stack";
import { useOpenDirections, useOpenGymChat } from "@/hooks/gym/use-gym-links";
import type { Gym } from "@/types/api.generated";

export function GymContactFooter({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation();
  const openChat = useOpenGymChat(gym);
  const openDirections = useOpenDirections(gym);

  return (
    <View>
      <OfflineBanner />
      <Footer>
        <Row gap="sm" wrap>
          <Button
            icon="logo-whatsapp"
            label={t("gym.whatsApp")}
            onPress={openChat}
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
