import { detectLanguage, isolateOtherScript } from "@/domain/text-script";

it.each([
  ["Nile Boxing", "en"],
  ["6 أكتوبر MMA", "ar"],
  ["\u2068Nile\u2069 على جولة", "ar"],
  ["4.8 (36)", null],
])("detects the language of %p as %p", (text, expected) => {
  expect(detectLanguage(text)).toBe(expected);
});

it.each([
  ["Nile", "ar", "\u2068Nile\u2069"],
  ["Nile", "en", "Nile"],
  ["200", "ar", "200"],
])("writes %p in a sentence in %s as %p", (text, language, expected) => {
  expect(isolateOtherScript(text, language)).toBe(expected);
});
