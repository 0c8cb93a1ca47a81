import type { ComponentProps, ReactNode } from "react";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import { Column } from "./Stack";

export function Card({ style, ...props }: ComponentProps<typeof Column>): ReactNode {
  return <Column gap="md" {...props} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.surface },
}));
