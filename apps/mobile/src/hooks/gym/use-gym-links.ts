import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useApi } from "@/context/api-context";
import { buildDirectionsUrl, buildWhatsappUrl } from "@/domain/external-urls";
import { useOpenUrl } from "@/hooks/ui/use-open-url";
import { sendGymEvent } from "@/services/gym-service";
import type { EventInput, Gym } from "@/types/api.generated";

export function useOpenGymChat(gym: Pick<Gym, "id" | "name" | "whatsapp">): () => void {
  const { t } = useTranslation();
  const url = buildWhatsappUrl(gym.whatsapp, t("gym.greeting", { name: gym.name }));
  return useOpenCountedUrl(gym.id, "whatsapp", url);
}

export function useOpenDirections(gym: Gym): () => void {
  return useOpenCountedUrl(gym.id, "directions", buildDirectionsUrl(gym));
}

/** The link opens whether or not the event arrives, so a failed event is not shown. */
function useOpenCountedUrl(gymId: string, kind: EventInput["kind"], url: string): () => void {
  const api = useApi();
  const openUrl = useOpenUrl();
  const { mutate: sendEvent } = useMutation({
    mutationFn: () => sendGymEvent(api, gymId, { kind }),
  });
  return () => {
    // The event starts first, because the system may suspend this app once the link opens.
    sendEvent();
    openUrl(url);
  };
}
