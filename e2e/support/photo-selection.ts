import path from "node:path";
import type { Locator } from "@playwright/test";

const PHOTO_DIRECTORY = path.resolve(import.meta.dirname, "../../apps/api/dev/seed/photos");

/** Presses `button`, and answers the photo picker with the named photos of the development seed. */
export async function selectPhotos(button: Locator, photoNames: string[]) {
  const fileChooser = button.page().waitForEvent("filechooser");
  await button.click();
  await (
    await fileChooser
  ).setFiles(photoNames.map((name) => path.join(PHOTO_DIRECTORY, `${name}.jpg`)));
}
