export interface Connectivity {
  /**
   * Calls `listener` with the current state and then with each change. An unknown state counts as
   * connected. Returns the function that unsubscribes.
   */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}
