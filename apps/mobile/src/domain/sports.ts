import type { Level, Sport } from "@/types/api.generated";

export const SPORTS = [
  "boxing",
  "kickboxing",
  "muay_thai",
  "mma",
  "wrestling",
  "jiu_jitsu",
] as const satisfies Sport[];

export const LEVELS = ["beginner", "intermediate", "advanced", "all"] as const satisfies Level[];
