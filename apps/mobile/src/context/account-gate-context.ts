import { createRequiredContext } from "./create-required-context";

export interface AccountGate {
  /**
   * Runs `action` at once for a signed-in user with a display name. Otherwise it opens Sign in,
   * returns, and runs it then. Offline it only says so.
   */
  requireAccount: (action: () => void) => void;
  openSignIn: () => void;
  /** Closes Sign in and runs the action that opened it. */
  completeSignIn: () => void;
  /** Closes every screen and sheet without asking, because their forms are another account's. */
  discardOpenScreens: () => void;
}

export const [AccountGateContext, useAccountGate] =
  createRequiredContext<AccountGate>("AccountGateContext");
