import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { buildWhatsappUrl } from "@/domain/external-urls";
import { useOpenGymChat } from "@/hooks/gym/use-gym-links";
import { useOpenUrl } from "@/hooks/ui/use-open-url";
import type { Coach, CoachGym } from "@/types/api.generated";

/** Opens the coach's chat. A coach without a number is reached through their gym. */
export function CoachContactFooter({ coach }: { coach: Coach }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [gym] = coach.gyms;
  if (coach.whatsapp === null) return gym && <GymChatFooter gym={gym} />;

  const url = buildWhatsappUrl(coach.whatsapp, t("coach.greeting", { name: coach.name }));
  return (
    <Footer>
      <Button icon="logo-whatsapp" label={t("gym.whatsApp")} onPress={() => openUrl(url)} />
    </Footer>
  );
}

function GymChatFooter({ gym }: { gym: CoachGym }): ReactNode {
  const { t } = useTranslation();
  return (
    <Footer>
      <Button icon="logo-whatsapp" label={t("coach.messageGym")} onPress={useOpenGymChat(gym)} />
    </Footer>
  );
}
