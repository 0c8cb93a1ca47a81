import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import QrCode from "react-native-qrcode-svg";
import { BrandMark } from "@/components/ui/BrandMark";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { LANGUAGES } from "@/domain/language";
import { ColorSchemeContext } from "@/theme/color-scheme-context";
import { SPACING } from "@/theme/metrics";
import { POSTER_CONTENT } from "./poster-content";

const QR_CODE_SIZE = 220;

/** The poster as on paper, so always light. Visitors can also scan it from the owner's screen. */
export function PosterPreview({
  gymName,
  payload,
}: {
  gymName: string;
  payload: string;
}): ReactNode {
  const { t } = useTranslation();
  const { appName, headline, footer } = POSTER_CONTENT;
  return (
    <ColorSchemeContext value="light">
      <Card
        accessible
        role="img"
        aria-label={t("dashboard.visitCode.preview", { name: gymName })}
        gap="sm"
        align="center"
        style={styles.poster}
      >
        <Row gap="sm">
          <Text variant="cardTitle">{appName.en}</Text>
          <BrandMark size={32} />
          <Text variant="cardTitle">{appName.ar}</Text>
        </Row>
        <Column>
          {LANGUAGES.map((language) => (
            <Text key={language} variant="section" align="center">
              {headline[language]}
            </Text>
          ))}
        </Column>
        <QrCode value={payload} size={QR_CODE_SIZE} quietZone={SPACING.lg} />
        <Text variant="section" align="center">
          {gymName}
        </Text>
        <Column>
          {LANGUAGES.map((language) => (
            <Text key={language} variant="label" color="accent" align="center">
              {footer[language]}
            </Text>
          ))}
        </Column>
      </Card>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({ poster: { paddingVertical: SPACING.xl } });
