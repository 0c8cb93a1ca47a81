import type { ReactNode } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/color-scheme-context";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";

interface FooterProps {
  background?: "background" | "surface";
  children: ReactNode;
}

/** Holds the main action at the bottom, above the home bar and above the keyboard. */
export function Footer({ background = "background", children }: FooterProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[background];
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.footer, { backgroundColor, paddingBottom: bottomInset + SPACING.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
