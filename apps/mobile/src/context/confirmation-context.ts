import { createRequiredContext } from "./create-required-context";

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Opens a dialog and resolves to true when the user confirms. */
export type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

export const [ConfirmationContext, useConfirmation] =
  createRequiredContext<RequestConfirmation>("ConfirmationContext");
