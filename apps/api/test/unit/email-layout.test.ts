import { describe, expect, it } from "vitest";
import { buildEmail } from "../../src/emails/email-layout.js";

const RECIPIENT = { email: "mona@example.com", locale: "en" } as const;
const CONTENT = { subject: "Subject", heading: "Heading", introduction: "Hello", closing: "Bye" };

describe("buildEmail", () => {
  it.each([
    ["en", "ltr"],
    ["ar", "rtl"],
  ] as const)("lays out locale %s as %s", (locale, direction) => {
    const { html } = buildEmail({ ...RECIPIENT, locale }, CONTENT);

    expect(html).toContain(`<html lang="${locale}" dir="${direction}">`);
  });

  it.each(["subject", "heading", "introduction", "quote", "closing"])(
    "escapes markup in the %s",
    (field) => {
      const { html } = buildEmail(RECIPIENT, { ...CONTENT, [field]: "<b>Gym & Co</b>" });

      expect(html).toContain("&lt;b&gt;Gym &amp; Co&lt;/b&gt;");
    },
  );

  it("writes the same content unescaped in the text part", () => {
    const { text } = buildEmail(RECIPIENT, { ...CONTENT, quote: "Gym & Co" });

    expect(text).toContain("Heading\n\nHello\n\nGym & Co\n\nBye");
  });

  it("joins a subject with line breaks into one line", () => {
    const { subject } = buildEmail(RECIPIENT, { ...CONTENT, subject: "Nile\r\nBoxing" });

    expect(subject).toBe("Nile Boxing");
  });
});
