import { createRequiredContext } from "./create-required-context";

export interface AccountGate {
  /** Runs `action` at once when signed in. Otherwise it opens Sign in, returns, and runs it then. */
  requireAccount: (action: () => void) => void;
  /** Returns the action that waits for a sign-in, and forgets it. */
  takePendingAction: () => (() => void) | null;
}

export const [AccountGateContext, useAccountGate] =
  createRequiredContext<AccountGate>("AccountGateContext");
