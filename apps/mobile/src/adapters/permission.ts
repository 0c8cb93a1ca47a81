export interface Permission {
  status: "undetermined" | "granted" | "denied";
  /** False when only the system settings can grant the permission. */
  canAskAgain: boolean;
}
