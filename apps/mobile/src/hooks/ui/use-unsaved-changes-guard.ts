import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useDiscardConfirmation } from "./use-discard-confirmation";

/**
 * Asks before a screen with a changed form is left by button, gesture or Android's back.
 * Call the returned `allowLeaving` after a successful save, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
