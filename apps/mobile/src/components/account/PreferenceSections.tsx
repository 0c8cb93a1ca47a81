import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { APPEARANCES, setAppearance, setLanguage } from "@/store/preferences-slice";
import { useStoreSelector } from "@/store/use-store-selector";

// Each language is named in itself, so that a reader of either one finds it.
const LANGUAGE_OPTIONS = [
  { value: "ar", label: "العربية" },
  { value: "en", label: "English" },
] as const;

export function PreferenceSections(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { language, appearance } = useStoreSelector((state) => state.preferences);
  return (
    <>
      <Section variant="quiet" title={t("account.language")}>
        <SegmentedControl
          label={t("account.language")}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => dispatch(setLanguage(value))}
        />
      </Section>
      <Section variant="quiet" title={t("account.appearance")}>
        <SegmentedControl
          label={t("account.appearance")}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`account.appearances.${value}`),
          }))}
          value={appearance}
          onChange={(value) => dispatch(setAppearance(value))}
        />
      </Section>
    </>
  );
}
