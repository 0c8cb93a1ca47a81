export interface HardwareBack {
  /**
   * Android's back button calls the newest `listener` instead of leaving the screen. Returns the
   * function that unsubscribes.
   */
  subscribe: (listener: () => void) => () => void;
}
