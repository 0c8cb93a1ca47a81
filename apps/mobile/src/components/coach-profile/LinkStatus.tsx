import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column } from "@/components/ui/Stack";
import { Tag, TagGroup } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/theme/metrics";
import type { LinkedGym } from "@/types/api.generated";

const STATUS_TONES = { active: "accent", invited: "warning" } as const;

export function LinkStatus({ gym }: { gym: LinkedGym }): ReactNode {
  const { t } = useTranslation();

  return (
    <Column gap="xs" style={styles.container}>
      <TagGroup>
        <Tag
          tone={STATUS_TONES[gym.status]}
          label={t(`coachProfile.gyms.statuses.${gym.status}`)}
        />
        {!gym.isPublic && <Tag icon="eye-off-outline" label={t("coachProfile.gyms.notPublic")} />}
      </TagGroup>
      {gym.claimedCoach && (
        <Text variant="caption" color="secondaryText">
          {t("coachProfile.gyms.pendingClaim", { name: gym.claimedCoach.name })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: SPACING.xs } });
