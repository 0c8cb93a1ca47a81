import { useConfirmation, type ConfirmationOptions } from "@/context/confirmation-context";
import { useToasts } from "@/context/toast-context";

interface ConfirmedAction extends ConfirmationOptions {
  action: () => Promise<unknown>;
  successMessage: string;
}

/** Returns a function that asks before a destructive `action`, and shows its outcome in a toast. */
export function useConfirmedAction(): (confirmedAction: ConfirmedAction) => Promise<void> {
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useToasts();

  return async ({ action, successMessage, ...options }) => {
    if (!(await requestConfirmation({ isDestructive: true, ...options }))) return;
    await action().then(() => showSuccess(successMessage), showError);
  };
}
