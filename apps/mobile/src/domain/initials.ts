import { containsArabic } from "./text-script";

/** Returns two initials, or one for an Arabic name, where two letters would join into a word. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const initialCount = containsArabic(name) ? 1 : 2;
  return words
    .slice(0, initialCount)
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}
