import { describe, expect, it } from "vitest";
import { normalizeWhatsappNumber } from "../../src/domain/whatsapp-number.js";

describe("normalizeWhatsappNumber", () => {
  it.each([
    ["spaces", "010 1234 5678"],
    ["narrow no-break spaces", "010\u202f1234\u202f5678"],
    ["hyphens", "010-1234-5678"],
    ["non-breaking hyphens", "010\u20111234\u20115678"],
    ["dots", "010.1234.5678"],
    ["parentheses", "(+20) 10 1234 5678"],
    ["no trunk zero", "1012345678"],
    ["+20", "+20 10 1234 5678"],
    ["+2 before the national number", "+2 010 1234 5678"],
    ["+20 and the trunk zero", "+20 010 1234 5678"],
    ["0020", "00201012345678"],
    ["20", "201012345678"],
    ["20 and the trunk zero", "2001012345678"],
    ["a trailing plus sign", "201012345678+"],
    ["Arabic-Indic digits", "٠١٠١٢٣٤٥٦٧٨"],
    ["Eastern Arabic-Indic digits", "۰۱۰۱۲۳۴۵۶۷۸"],
    ["embedding marks", "\u202a+20 10 1234 5678\u202c"],
    ["direction marks", "010\u200e 1234\u200f 5678"],
    ["a wa.me link", "https://wa.me/201012345678?text=Hi%20there"],
    ["a wa.me link without a scheme", "wa.me/+201012345678"],
    ["a send link", "https://api.whatsapp.com/send/?phone=%2B201012345678&text=1"],
  ])("accepts a number written with %s", (_notation, input) => {
    expect(normalizeWhatsappNumber(input)).toBe("+201012345678");
  });

  it.each(["10", "11", "12", "15"])("accepts the mobile prefix 0%s", (prefix) => {
    expect(normalizeWhatsappNumber(`0${prefix} 1234 5678`)).toBe(`+20${prefix}12345678`);
  });

  it.each([
    ["a landline", "02 2345 6789"],
    ["a toll-free number", "0800 123 4567"],
    ["an unassigned prefix", "01312345678"],
    ["a missing digit", "0101234567"],
    ["an extra digit", "010123456789"],
    ["a Saudi number", "+966501234567"],
    ["two numbers", "01012345678 / 01112345678"],
    ["letters", "010 1234 567x"],
    ["an empty string", ""],
  ])("rejects %s", (_kind, input) => {
    expect(normalizeWhatsappNumber(input)).toBeNull();
  });
});
