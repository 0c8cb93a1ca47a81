/**
 * A browser scrolls a view with `overflow: hidden` to reveal a focused child, which displaces a
 * sheet that is still sliding in. A phone never scrolls such a view.
 */
export function emulatePhoneScrolling(): void {
  function resetClippedView({ target }: Event): void {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === "hidden") {
      target.scrollTo(0, 0);
    }
  }
  document.addEventListener("scroll", resetClippedView, { capture: true });
}
