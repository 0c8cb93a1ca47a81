import { BottomSheetModal, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { Keyboard, Pressable, StyleSheet, View, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToasts } from "@/context/toast-context";
import { useDiscardConfirmation } from "@/hooks/ui/use-discard-confirmation";
import { useHardwareBack } from "@/hooks/ui/use-hardware-back";
import { useIsOriginScreenVisible } from "@/hooks/ui/use-is-origin-screen-visible";
import { useStableCallback } from "@/hooks/ui/use-stable-callback";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import { ENTER_DURATION_MS } from "@/theme/motion";
import { SheetContext } from "./sheet-context";

const OPEN_INDEX = 0;
const FULL_HEIGHT_SNAP_POINTS = ["100%"];
const ANIMATION_CONFIG = { duration: ENTER_DURATION_MS };

interface SheetProps {
  /** The parent unmounts the sheet here. */
  onClose: () => void;
  /** For a long form or list. Otherwise the sheet is as high as its content. */
  isFullHeight?: boolean;
  /**
   * A `SheetLayout`, or a component that renders one. Children render through a portal, which passes
   * props on one render late, so the state of a text input must be held inside them.
   */
  children: ReactNode;
}

/** A bottom sheet that opens when it mounts and slides away when it unmounts. */
export function Sheet({ onClose, isFullHeight = false, children }: SheetProps): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  // The library keeps the sheet in its portal after this component unmounts, until it has closed.
  const orphanedModalRef = useRef<BottomSheetModal>(null);
  const topInset = useSafeAreaInsets().top + SPACING.md;
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const confirmDiscard = useDiscardConfirmation();
  const isVisible = useIsOriginScreenVisible();

  const requestClose = useStableCallback(async () => {
    if (orphanedModalRef.current) return orphanedModalRef.current.dismiss();
    // A request that was sent cannot be discarded, and its outcome needs the form.
    if (isSubmitting) return;
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  });
  const handleAnimate = useStableCallback((_fromIndex: number, toIndex: number) => {
    // The library ignores an unmount before the opening animation, such as after a double tap.
    if (toIndex === OPEN_INDEX) orphanedModalRef.current?.dismiss();
  });
  const handleDismiss = useStableCallback(() => {
    // The library also reports the end of the animation that follows an unmount.
    if (modalRef.current) onClose();
  });

  useEffect(() => {
    const modal = modalRef.current;
    orphanedModalRef.current = null;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      orphanedModalRef.current = modal;
    };
  }, []);

  // An earlier success message would cover the sheet's own fields and errors.
  const { hideToast } = useToasts();
  useEffect(() => hideToast(), [hideToast]);

  useHardwareBack(isVisible, requestClose);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <Backdrop {...props} onPress={requestClose} />,
    [requestClose],
  );
  const sheetState = useMemo(
    () => ({ isFullHeight, requestClose, setHasUnsavedChanges, setIsSubmitting }),
    [isFullHeight, requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={topInset}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      // A full-height sheet is dragged by its handle, so ordinary scroll views work inside it.
      enableContentPanningGesture={!isFullHeight}
      enablePanDownToClose={!hasUnsavedChanges && !isSubmitting}
      animationConfigs={ANIMATION_CONFIG}
      containerComponent={Container}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onAnimate={handleAnimate}
      onDismiss={handleDismiss}
      // By default the sheet is one accessible element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <SheetContext value={sheetState}>{children}</SheetContext>
    </BottomSheetModal>
  );
}

/** Hides the sheet, with its state intact, while another screen such as Sign in is on top. */
function Container({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const isVisible = useIsOriginScreenVisible();
  return (
    <View
      aria-hidden={!isVisible}
      // VoiceOver skips only the siblings of a modal view, and the screens are this view's siblings.
      accessibilityViewIsModal={isVisible}
      style={[StyleSheet.absoluteFill, styles.container, !isVisible && styles.hidden]}
    >
      {children}
    </View>
  );
}

interface BackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

function Backdrop({ animatedIndex, onPress }: BackdropProps): ReactNode {
  // The index runs from -1 (closed) to 0 (open).
  const opacityStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, opacityStyle]}>
      <Pressable tabIndex={-1} onPress={onPress} style={useStyles().backdrop} />
    </Animated.View>
  );
}

function Background({ style }: Pick<ViewProps, "style">): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { pointerEvents: "box-none" },
  hidden: { opacity: 0, transform: [{ translateY: "100%" }] },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: { alignItems: "center", paddingVertical: 10 },
  handleBar: {
    width: 40,
    height: 4,
    opacity: 0.4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.secondaryText,
  },
}));
