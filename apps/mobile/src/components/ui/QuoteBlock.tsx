import type { ReactNode } from "react";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import { Column } from "./Stack";
import { Text } from "./Text";

export function QuoteBlock({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Column gap="xs" style={useStyles().block}>
      <Text variant="caption" weight="semibold">
        {title}
      </Text>
      <Text color="secondaryText" align="script">
        {text}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { padding: SPACING.md, borderRadius: RADIUS.field, backgroundColor: colors.input },
}));
