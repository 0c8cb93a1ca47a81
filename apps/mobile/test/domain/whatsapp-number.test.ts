import { containsMobileNumber, formatWhatsappNumber } from "@/domain/whatsapp-number";

describe("containsMobileNumber", () => {
  it.each([
    "010-1234-5678",
    "1512345678",
    "+20 011 1234 5678",
    "٠١٢١٢٣٤٥٦٧٨",
    "\u202a+20 10 1234 5678\u202c",
    "https://wa.me/201012345678?text=Hi%20there",
  ])("accepts %s", (text) => {
    expect(containsMobileNumber(text)).toBe(true);
  });

  it.each(["02 2345 6789", "01312345678", "0101234567", "+966501234567"])("rejects %s", (text) => {
    expect(containsMobileNumber(text)).toBe(false);
  });
});

describe("formatWhatsappNumber", () => {
  it("writes +201012345678 as 010 1234 5678", () => {
    expect(formatWhatsappNumber("+201012345678")).toBe("010 1234 5678");
  });
});
