/** Does nothing under automation, where a test must not contact an outside host. */
export function openInNewTab(url: string): void {
  if (!navigator.webdriver) window.open(url, "_blank", "noopener");
}
