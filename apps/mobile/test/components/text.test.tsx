import { render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui/Text";
import { DependenciesContext } from "@/context/dependencies-context";
import { createI18n } from "@/i18n/create-i18n";
import { createFakeDependencies } from "../fakes/fake-dependencies";

it.each([
  { adjustsFontSizeToFit: false, lineHeight: 21 },
  { adjustsFontSizeToFit: true, lineHeight: undefined },
])(
  "has lineHeight $lineHeight with adjustsFontSizeToFit $adjustsFontSizeToFit",
  ({ adjustsFontSizeToFit, lineHeight }) => {
    render(
      <DependenciesContext value={createFakeDependencies({})}>
        <I18nextProvider i18n={createI18n("en")}>
          <Text adjustsFontSizeToFit={adjustsFontSizeToFit}>Mon</Text>
        </I18nextProvider>
      </DependenciesContext>,
    );

    expect(StyleSheet.flatten(screen.getByText("Mon").props.style).lineHeight).toBe(lineHeight);
  },
);
