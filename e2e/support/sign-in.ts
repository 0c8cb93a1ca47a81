import { expect, type Page } from "@playwright/test";
import type { TestApi } from "./test-api";

/** Completes the email and code steps of the open Sign in screen, in English. */
export async function submitEmailAndCode(page: Page, api: TestApi, email: string) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  const codeField = page.getByLabel("Sign-in code");
  await expect(codeField).toBeVisible();
  await codeField.fill(await api.getSignInCode(email));
}
