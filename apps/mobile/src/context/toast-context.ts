import { createRequiredContext } from "./create-required-context";

export interface Toasts {
  showSuccess: (message: string) => void;
  /** Shows a string as it is, and the translated message of anything that was thrown. */
  showError: (error: unknown) => void;
  hideToast: () => void;
}

export const [ToastContext, useToasts] = createRequiredContext<Toasts>("ToastContext");
