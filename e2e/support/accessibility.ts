import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const MIN_TOUCH_TARGET_SIZE = 44;

/** What the preview draws in place of the operating system is not part of the app. */
const FAKE_SYSTEM_SELECTOR = ".status-bar, .panel-handle, .map, .scanner, dialog";

const CONTROL_ROLES = ["button", "link", "tab", "checkbox", "radio", "switch", "menuitem"];
const CONTROL_SELECTOR = [
  "button",
  "a[href]",
  "input",
  "textarea",
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

export async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude(FAKE_SYSTEM_SELECTOR)
    .options({ resultTypes: ["violations"] })
    // This rule is about the Tab key in a browser. A native ScrollView needs no focusable child.
    .disableRules("scrollable-region-focusable")
    // The default mode opens a second page for each run, which only cross-origin frames need.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** As in WCAG, a link inside a sentence is exempt. */
export async function findSmallTouchTargets(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], excludedSelector) =>
        elements
          .filter((element) => !element.closest(excludedSelector))
          .filter((element) => getComputedStyle(element).display !== "inline")
          .map((element) => ({
            name: element.ariaLabel ?? element.innerText,
            // Unlike the bounding box, these ignore the scale of a pressed control.
            width: element.offsetWidth,
            height: element.offsetHeight,
          })),
      `${FAKE_SYSTEM_SELECTOR}, [aria-hidden=true]`,
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_TARGET_SIZE)
    .map(({ name, width, height }) => `${name}: ${width}x${height}`);
}
