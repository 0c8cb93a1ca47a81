import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useBottomPadding } from "@/hooks/ui/use-bottom-padding";
import { useRefreshControl, type Refetch } from "@/hooks/ui/use-refresh-control";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";

/** Leaves room above the keyboard for the footer and the focused field's error. */
const KEYBOARD_OFFSET = 140;

interface ScrollContentProps {
  gap?: keyof typeof SPACING;
  /** Turns on pull to refresh. Pass a query's `refetch`. */
  onRefresh?: Refetch;
  children: ReactNode;
}

/** The scrolling body of a screen or a form. It keeps the focused field above the keyboard. */
export function ScrollContent({ gap = "xl", onRefresh, children }: ScrollContentProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { gap: SPACING[gap], paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xs },
});
