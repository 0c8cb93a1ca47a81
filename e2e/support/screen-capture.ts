import { expect, type Page } from "@playwright/test";

function waitForImagesAndFonts(page: Page) {
  return page.waitForFunction(() => {
    // An image outside the viewport loads lazily, so it may never complete.
    const visibleImages = [...document.images].filter((image) => {
      const { top, right, bottom, left } = image.getBoundingClientRect();
      return bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    });
    return document.fonts.status === "loaded" && visibleImages.every((image) => image.complete);
  });
}

/** Writes a screenshot to `path` once two consecutive ones are identical. */
export async function saveStableScreenshot(page: Page, path: string) {
  let previousScreenshot: Buffer = Buffer.alloc(0);
  async function isScreenUnchanged() {
    await waitForImagesAndFonts(page);
    const screenshot = await page.screenshot({ path, animations: "disabled" });
    const isUnchanged = screenshot.equals(previousScreenshot);
    previousScreenshot = screenshot;
    return isUnchanged;
  }
  await expect
    .poll(isScreenUnchanged, { message: "the screen stops changing", intervals: [200] })
    .toBe(true);
}
