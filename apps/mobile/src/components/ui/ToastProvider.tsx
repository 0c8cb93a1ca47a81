import { useEffect, useMemo, useState, type ReactNode } from "react";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDependencies } from "@/context/dependencies-context";
import { ToastContext, type Toasts } from "@/context/toast-context";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useErrorTranslator } from "@/hooks/ui/use-error-translator";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { PAGE_MARGIN, RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { ENTER_DURATION_MS } from "@/theme/motion";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";

const TOAST_DURATION_MS = 4000;

interface Toast {
  outcome: "success" | "error";
  message: string;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const { haptics } = useDependencies();
  const { translateError } = useErrorTranslator();

  const toasts = useMemo<Toasts>(
    () => ({
      showSuccess: (message) => setToast({ outcome: "success", message }),
      showError: (error) => {
        const message = typeof error === "string" ? error : translateError(error);
        setToast({ outcome: "error", message });
      },
    }),
    [translateError],
  );

  useEffect(() => {
    if (!toast) return;
    haptics.playOutcome(toast.outcome);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, haptics]);

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && <ToastView key={toast.message} {...toast} />}
    </ToastContext>
  );
}

/** It sits at the top, where neither the keyboard, a sheet's footer nor the tab bar covers it. */
function ToastView({ outcome, message }: Toast): ReactNode {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.xs;
  const isSuccess = outcome === "success";
  useAnnouncement(message);
  return (
    <Animated.View
      entering={FadeInUp.duration(ENTER_DURATION_MS)}
      style={[styles.container, { top }]}
    >
      <Row role="alert" gap="sm" style={[styles.toast, styles[outcome]]}>
        <Icon name={isSuccess ? "checkmark-circle" : "alert-circle"} color="onAccent" />
        <Text weight="semibold" color="onAccent" style={styles.message}>
          {message}
        </Text>
      </Row>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: "absolute",
    start: PAGE_MARGIN - SPACING.xs,
    end: PAGE_MARGIN - SPACING.xs,
    pointerEvents: "none",
  },
  toast: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.row,
    boxShadow: [
      { offsetX: 0, offsetY: 8, blurRadius: 20, spreadDistance: -8, color: colors.scrim },
    ],
  },
  success: { backgroundColor: colors.accent },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
