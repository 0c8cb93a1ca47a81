import { useDependencies } from "@/context/dependencies-context";
import { useOpenUrl } from "@/hooks/ui/use-open-url";
import { useLanguage } from "@/i18n/use-language";

export const LEGAL_PAGES = ["terms", "privacy"] as const;

/** Returns the function that opens one of the server's legal pages in the app's language. */
export function useOpenLegalPage(): (page: (typeof LEGAL_PAGES)[number]) => void {
  const { apiBaseUrl } = useDependencies();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return (page) => openUrl(`${apiBaseUrl}/${page}?lang=${language}`);
}
