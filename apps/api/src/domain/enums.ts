export const LOCALES = ["ar", "en"] as const;
export type Locale = (typeof LOCALES)[number];

export const SPORTS = [
  "boxing",
  "kickboxing",
  "muay_thai",
  "mma",
  "wrestling",
  "jiu_jitsu",
] as const;
export type Sport = (typeof SPORTS)[number];

export const LEVELS = ["beginner", "intermediate", "advanced", "all"] as const;
export type Level = (typeof LEVELS)[number];

export const TIMETABLE_KINDS = ["regular", "ramadan"] as const;
export type TimetableKind = (typeof TIMETABLE_KINDS)[number];

export const EVENT_KINDS = ["view", "whatsapp", "directions", "visit"] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const PRICE_UNITS = ["class", "month"] as const;
export const GYM_STATUSES = ["draft", "published", "hidden"] as const;
export const GYM_COACH_STATUSES = ["invited", "active"] as const;

export const REPORT_TARGET_TYPES = ["gym", "photo", "coach", "review", "reply"] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = ["spam", "abuse", "fake", "wrong_information", "other"] as const;
