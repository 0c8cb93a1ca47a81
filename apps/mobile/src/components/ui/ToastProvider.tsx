import { type ReactNode, useEffect, useMemo, useState } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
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
/** Keeps the toast above a footer and the tab bar. */
const BOTTOM_OFFSET = 96;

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
      hideToast: () => setToast(null),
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

function ToastView({ outcome, message }: Toast): ReactNode {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const isSuccess = outcome === "success";
  useAnnouncement(message);
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.container, { bottom: bottomInset + BOTTOM_OFFSET }]}
    >
      <Animated.View entering={FadeInDown.duration(ENTER_DURATION_MS)} style={styles.centered}>
        <Row role="alert" gap="sm" style={[styles.toast, styles[outcome]]}>
          <Icon name={isSuccess ? "checkmark-circle" : "alert-circle"} color="onAccent" />
          <Text weight="semibold" color="onAccent" style={styles.message}>
            {message}
          </Text>
        </Row>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: "absolute",
    start: PAGE_MARGIN,
    end: PAGE_MARGIN,
    pointerEvents: "none",
  },
  centered: { alignItems: "center" },
  toast: {
    maxWidth: "100%",
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    boxShadow: [
      { offsetX: 0, offsetY: 8, blurRadius: 20, spreadDistance: -8, color: colors.scrim },
    ],
  },
  success: { backgroundColor: colors.accent },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
