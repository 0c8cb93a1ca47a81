import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Section } from "@/components/ui/Section";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { countDoneSteps, getRemainingSteps, SETUP_STEPS, type SetupStep } from "@/domain/listing";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { Listing } from "@/types/api.generated";
import { ListingLinkRow } from "./ListingLinkRow";

export function SetupChecklist({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const stepCount = SETUP_STEPS.length;
  const doneCount = countDoneSteps(listing);
  return (
    <Section
      title={t(doneCount === stepCount ? "listing.setup.ready" : "listing.setup.title")}
      detail={t("listing.setup.progress", { doneCount, stepCount })}
    >
      <ProgressBar fraction={doneCount / stepCount} />
      <Column gap="sm">
        {SETUP_STEPS.map((step) => (
          <ListingLinkRow
            key={step}
            listing={listing}
            link={step}
            leading={<StepMarker step={step} remainingSteps={getRemainingSteps(listing)} />}
          />
        ))}
      </Column>
    </Section>
  );
}

interface StepMarkerProps {
  step: SetupStep;
  remainingSteps: readonly SetupStep[];
}

function StepMarker({ step, remainingSteps }: StepMarkerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!remainingSteps.includes(step)) {
    return (
      <View
        role="img"
        aria-label={t("listing.setup.stepDone")}
        style={[styles.marker, styles.done]}
      >
        <Icon name="checkmark" color="onAccent" />
      </View>
    );
  }
  const isNext = step === remainingSteps[0];
  return (
    <View aria-hidden style={[styles.marker, isNext && styles.next]}>
      <Text weight="semibold" color={isNext ? "accent" : "secondaryText"}>
        {SETUP_STEPS.indexOf(step) + 1}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: 36,
    height: 36,
    margin: SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.input,
  },
  next: { borderWidth: 1.5, borderColor: colors.accent, backgroundColor: colors.accentTint },
  done: { backgroundColor: colors.accent },
}));
