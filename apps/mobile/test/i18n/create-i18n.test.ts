import { createI18n } from "@/i18n/create-i18n";

it.each([
  [0, "zero"],
  [1, "one"],
  [2, "two"],
  [3, "few"],
  [11, "many"],
  [100, "other"],
  [1000, "other"],
  [1003, "few"],
  [1111, "many"],
])("selects for the count %d the Arabic plural form %p", (count, expected) => {
  const { exactUsedKey } = createI18n("ar").t("explore.gymCount", { count, returnDetails: true });

  expect(exactUsedKey).toBe(`explore.gymCount_${expected}`);
});
