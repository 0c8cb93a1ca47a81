import { useTranslation } from "react-i18next";
import { useDependencies } from "@/context/dependencies-context";
import { useToasts } from "@/context/toast-context";

/** Returns the function that opens a URL in another app, and says so when none can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const { showError } = useToasts();
  return (url) => void links.openUrl(url).catch(() => showError(t("common.linkFailed")));
}
