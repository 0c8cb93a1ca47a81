/** Renders HTML as an A4 page. Both functions also resolve when the user cancels. */
export interface Printer {
  printHtml: (html: string) => Promise<void>;
  shareHtmlAsPdf: (html: string) => Promise<void>;
}
