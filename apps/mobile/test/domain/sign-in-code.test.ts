import { extractCode } from "@/domain/sign-in-code";

describe("extractCode", () => {
  it.each([
    ["", "0", "0"],
    ["12", "12٣", "123"],
    ["12", "12a", "12"],
    ["123", "12", "12"],
    ["123456", "1234567", "123456"],
    ["", "٠١٢٣٤٥", "012345"],
    ["", " 012 345\n", "012345"],
    ["", "\u2066012-345\u2069", "012345"],
    ["", "Valid for 10 minutes: 012345", "012345"],
    ["98", "98012345", "012345"],
  ])("changes the code %j with the text %j to %j", (previousCode, text, expectedCode) => {
    expect(extractCode(text, previousCode)).toBe(expectedCode);
  });
});
