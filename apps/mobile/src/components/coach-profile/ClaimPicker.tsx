import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/Icon";
import { Selectable } from "@/components/ui/Selectable";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { describeClaimableCoach } from "@/domain/coach-links";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import type { ClaimableCoach } from "@/types/api.generated";

interface ClaimPickerProps {
  coaches: readonly ClaimableCoach[];
  claimedCoachId: string | null;
  onChange: (claimedCoachId: string | null) => void;
}

/** "This is me" for at most one of a gym's coaches added by name. A second press clears it. */
export function ClaimPicker({ coaches, claimedCoachId, onChange }: ClaimPickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Column gap="sm">
      <Column>
        <Text weight="semibold">{t("coachProfile.invitation.claimTitle")}</Text>
        <Text variant="caption" color="secondaryText">
          {t("coachProfile.invitation.claimMessage")}
        </Text>
      </Column>
      {coaches.map((coach) => {
        const isSelected = coach.id === claimedCoachId;
        return (
          <Selectable
            key={coach.id}
            role="checkbox"
            label={t("coachProfile.invitation.thisIsMeLabel", { name: coach.name })}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? null : coach.id)}
            style={[styles.row, isSelected && styles.selectedRow]}
          >
            <Column fill>
              <Text weight="semibold">{coach.name}</Text>
              <Text variant="caption" color="secondaryText">
                {describeClaimableCoach(t, coach)}
              </Text>
            </Column>
            <Text variant="caption" weight="medium" color={isSelected ? "accent" : "secondaryText"}>
              {t("coachProfile.invitation.thisIsMe")}
            </Text>
            <Icon
              name={isSelected ? "checkmark-circle" : "ellipse-outline"}
              size={24}
              color={isSelected ? "accent" : "secondaryText"}
            />
          </Selectable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZE.field,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selectedRow: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
