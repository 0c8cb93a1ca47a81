import { createTextSchema } from "@/domain/forms/field-schemas";
import { createI18n } from "@/i18n/create-i18n";

const schema = createTextSchema(createI18n("en").t, { min: 2, max: 5 }, "Enter a name.");

it("removes direction marks and surrounding spaces before it checks the length", () => {
  expect(schema.parse(" \u200FSalma\u200E ")).toBe("Salma");
});

it.each([
  [" \u200F", "Enter a name."],
  ["S", "Use at least 2 characters."],
  ["Salmaa", "Use at most 5 characters."],
])("rejects %j with %j", (text, expectedMessage) => {
  expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
});
