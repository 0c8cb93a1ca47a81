import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GymThumbnail } from "@/components/gym/GymThumbnail";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/theme/metrics";

const BENEFITS = [
  { name: "profile", icon: "ribbon-outline" },
  { name: "gyms", icon: "calendar-outline" },
  { name: "ratings", icon: "star-outline" },
] as const;

/** Says what a coach profile is for, to a user who has none. */
export function CoachIntroduction(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Row justify="center" style={styles.illustration}>
        <GymThumbnail photo={null} sport="muay_thai" size={72} />
        <GymThumbnail photo={null} sport="boxing" size={112} />
        <GymThumbnail photo={null} sport="jiu_jitsu" size={72} />
      </Row>
      <Column gap="sm">
        <Text role="heading" variant="heading" align="center">
          {t("coachProfile.introduction.title")}
        </Text>
        <Text color="secondaryText" align="center">
          {t("coachProfile.introduction.message")}
        </Text>
      </Column>
      <Card gap="xl">
        {BENEFITS.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <IconTile icon={icon} />
            <Column fill>
              <Text weight="semibold">{t(`coachProfile.introduction.${name}.title`)}</Text>
              <Text variant="caption" color="secondaryText">
                {t(`coachProfile.introduction.${name}.message`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ illustration: { gap: SPACING.sm, paddingTop: SPACING.xl } });
