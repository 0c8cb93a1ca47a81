import { parseWholeNumber } from "@/domain/typed-input";

it.each(["1400", " 1400 ", "1,400", "1 400", "١٤٠٠", "١٬٤٠٠", "۱۴۰۰", "\u200f1400"])(
  "parses %p as 1400",
  (text) => {
    expect(parseWholeNumber(text)).toBe(1400);
  },
);

it.each(["", "12.5", "12,5", "-3", "1e3", "ten"])("parses %p as null", (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});
