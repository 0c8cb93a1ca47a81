import { describe, expect, it } from "vitest";
import { z } from "zod";
import { getFieldErrors } from "../../src/lib/field-errors.js";
import { emailSchema } from "../../src/schemas/auth.schema.js";
import { integerInput } from "../../src/schemas/number.schema.js";
import { publicLine, publicText } from "../../src/schemas/text.schema.js";

function getErrors(schema: z.ZodType, value: unknown) {
  const { error } = z.object({ value: schema }).safeParse({ value });
  return error ? getFieldErrors(error, { value }) : [];
}

describe("publicText", () => {
  const schema = publicText({ min: 2, max: 10 });

  it.each([
    ["  Salma \n", "Salma"],
    ["\u200f \u2066سلمى\u2069", "سلمى"],
    ["a\r\nb", "a\nb"],
    ["🏋️‍♀️", "🏋️‍♀️"],
  ])("cleans %j to %j", (value, expectedText) => {
    expect(schema.parse(value)).toBe(expectedText);
  });

  it.each([
    [undefined, { code: "required" }],
    ["   ", { code: "required" }],
    [" a ", { code: "too_short", params: { min: 2 } }],
    ["🥊", { code: "too_short", params: { min: 2 } }],
    ["a".repeat(11), { code: "too_long", params: { max: 10 } }],
    ["a\u0000b", { code: "invalid" }],
    ["a\ud800b", { code: "invalid" }],
    [12, { code: "invalid" }],
    ["يا شرموط", { code: "offensive_text" }],
  ])("rejects %j with %j", (value, expectedError) => {
    expect(getErrors(schema, value)).toEqual([{ field: "value", ...expectedError }]);
  });
});

describe("publicLine", () => {
  it.each(["Nile\r\nClub", "Nile\tClub", " Nile \u00a0   Club "])(
    "cleans %j to one line before checking its length",
    (value) => {
      expect(publicLine({ min: 2, max: 10 }).parse(value)).toBe("Nile Club");
    },
  );
});

describe("getFieldErrors", () => {
  it("reports the first 100 of 1000 invalid fields", () => {
    const schema = z.array(z.object({ rating: z.int() }));

    expect(getErrors(schema, Array(1000).fill({}))).toHaveLength(100);
  });
});

describe("integerInput", () => {
  const schema = integerInput({ min: 0, max: 500 });

  it.each([150, "150", "١٥٠", "۱۵۰", " 1٥0 "])("reads %j as 150", (value) => {
    expect(schema.parse(value)).toBe(150);
  });

  it.each([
    ["", "required"],
    [null, "required"],
    [true, "invalid"],
    ["0x10", "invalid"],
    [1.5, "invalid"],
    [-1, "too_small"],
    [1e30, "too_large"],
  ])("rejects %j as %s", (value, code) => {
    expect(getErrors(schema, value)).toMatchObject([{ code }]);
  });
});

describe("emailSchema", () => {
  it.each([
    [64, true],
    [65, false],
  ])("with %i characters before the @ succeeds: %s", (length, isValid) => {
    expect(emailSchema.safeParse(`${"a".repeat(length)}@example.com`).success).toBe(isValid);
  });
});
