import { RESOURCES } from "@/i18n/resources";

const arabic = RESOURCES.ar.dashboard.poster;
const english = RESOURCES.en.dashboard.poster;

/** The poster is in both languages, whatever the owner's language is. */
export const POSTER_CONTENT = {
  appName: { ar: RESOURCES.ar.common.appName, en: RESOURCES.en.common.appName },
  headline: { ar: arabic.headline, en: english.headline },
  steps: (["open", "tap", "scan"] as const).map((step) => ({
    ar: arabic.steps[step],
    en: english.steps[step],
  })),
  footer: { ar: arabic.footer, en: english.footer },
};
