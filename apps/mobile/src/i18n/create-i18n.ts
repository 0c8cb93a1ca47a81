import { createInstance, type i18n as I18n } from "i18next";
import PluralRules from "intl-pluralrules/plural-rules";
import type { Language } from "@/domain/language";
import { isolateOtherScript } from "@/domain/text-script";
import { formatNumber } from "./formatters";
import { RESOURCES } from "./resources";

/** The library selects by the formatted number, and cannot parse the separator of "1,111". */
class UngroupedPluralRules extends PluralRules {
  constructor(locale: string, options: Intl.PluralRulesOptions) {
    const ungroupedOptions = { ...options, useGrouping: false };
    super(locale, ungroupedOptions);
  }
}

// Hermes has no Intl.PluralRules; without it i18next silently uses one Arabic plural form for all.
Object.assign(Intl, { PluralRules: UngroupedPluralRules });

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { ar: { translation: RESOURCES.ar }, en: { translation: RESOURCES.en } },
    fallbackLng: false,
    initAsync: false,
    // This replaces HTML escaping, which React Native's text does not need.
    interpolation: { escape: (value) => isolateOtherScript(String(value), i18n.language) },
  });
  // The built-in format would give Arabic-Indic digits in Arabic.
  i18n.services.formatter?.add("number", (value: number) => formatNumber(value));
  return i18n;
}
