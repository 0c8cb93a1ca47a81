import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import type { Haptics } from "@/adapters/haptics";

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

/** Haptics only accompany visible feedback, so a device without them is not an error. */
function ignoreError(): void {}

export const nativeHaptics: Haptics = {
  playSelection: () => selectionAsync().catch(ignoreError),
  playOutcome: (outcome) => notificationAsync(FEEDBACK_TYPES[outcome]).catch(ignoreError),
};
