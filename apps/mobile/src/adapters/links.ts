export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
  /** The `gawla://` URL that started the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports URLs that arrive while the app runs. Returns the function that unsubscribes. */
  subscribe: (listener: (url: string) => void) => () => void;
}
