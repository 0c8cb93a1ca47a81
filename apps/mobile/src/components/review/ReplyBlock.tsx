import type { ReactNode } from "react";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";

export function ReplyBlock({ title, text }: { title: string; text: string }): ReactNode {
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
