import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";

/** One line of chips that scrolls across the whole width of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.sm,
  },
});
