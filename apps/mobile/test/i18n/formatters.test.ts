import { createI18n } from "@/i18n/create-i18n";
import { createFormatters } from "@/i18n/formatters";

const english = createFormatters(createI18n("en").t, "en");
const arabic = createFormatters(createI18n("ar").t, "ar");

it.each([
  [0, "12:00\u00A0AM"],
  [720, "12:00\u00A0PM"],
  [1085, "6:05\u00A0PM"],
  [1440, "12:00\u00A0AM"],
])("formats minute %d as %p", (minuteOfDay, expected) => {
  expect(english.formatTime(minuteOfDay)).toBe(expected);
});

it.each([
  [1080, 1170, "6:00 – 7:30\u00A0PM"],
  [660, 750, "11:00\u00A0AM – 12:30\u00A0PM"],
  [1380, 1440, "11:00\u00A0PM – 12:00\u00A0AM"],
])("formats minutes %d to %d as %p", (startMin, endMin, expected) => {
  expect(english.formatTimeRange(startMin, endMin)).toBe(expected);
});

it("writes an Arabic time range with words and Western digits", () => {
  expect(arabic.formatTimeRange(1080, 1170)).toBe("من 6:00 إلى 7:30\u00A0م");
});

it.each([
  [1400, "EGP 1,400 / month"],
  [0, "Free"],
  [null, "Ask the gym"],
])("formats the monthly price %p as %p", (priceEgp, expected) => {
  expect(english.formatPrice({ priceEgp, priceUnit: "month" })).toBe(expected);
});

it.each([
  [20, "100 m"],
  [840, "800 m"],
  [960, "1 km"],
  [2440, "2.4 km"],
])("formats %d m as %p", (distanceM, expected) => {
  expect(english.formatDistance(distanceM)).toBe(expected);
});

it.each([
  ["2027-01-11", "Today"],
  ["2027-01-12", "Tomorrow"],
  ["2027-01-17", "Sunday"],
  ["2027-01-18", "18\u00A0Jan"],
])("formats %s as %p on Monday 11 January", (date, expected) => {
  expect(english.formatRelativeDate(date, "2027-01-11")).toBe(expected);
});
