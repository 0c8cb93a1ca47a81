export interface Sharing {
  /** Opens the system share sheet. It also resolves when the user cancels. */
  shareText: (text: string) => Promise<void>;
}
