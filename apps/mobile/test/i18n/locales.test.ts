import { createI18n } from "@/i18n/create-i18n";
import { RESOURCES } from "@/i18n/resources";

const ARABIC_PLURAL_FORMS = ["zero", "one", "two", "few", "many", "other"];

function listKeys(translations: object, prefix = ""): string[] {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === "string" ? prefix + key : listKeys(value, `${prefix}${key}.`),
  );
}

it("has the English keys in Arabic, each plural in all six forms", () => {
  const expectedKeys = listKeys(RESOURCES.en)
    .filter((key) => !key.endsWith("_one"))
    .flatMap((key) =>
      key.endsWith("_other") ? ARABIC_PLURAL_FORMS.map((form) => key.replace(/other$/, form)) : key,
    );

  expect(listKeys(RESOURCES.ar).sort()).toEqual(expectedKeys.sort());
});

it.each([
  [0, "لا توجد تقييمات"],
  [1, "تقييم واحد"],
  [2, "تقييمان"],
  [3, "3 تقييمات"],
  [10, "10 تقييمات"],
  [11, "11 تقييمًا"],
  [100, "100 تقييم"],
  [103, "103 تقييمات"],
  [111, "111 تقييمًا"],
  [1000, "1,000 تقييم"],
])("writes %d reviews in Arabic as %p", (count, expected) => {
  expect(createI18n("ar").t("gym.reviews.count", { count })).toBe(expected);
});

it("interpolates a name with an apostrophe and angle brackets unchanged", () => {
  const message = createI18n("en").t("gym.shareMessage", { name: "Ali's <Gym>" });

  expect(message).toContain("Ali's <Gym>");
});
