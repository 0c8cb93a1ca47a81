// Every value derives from a hash of its key, so each run seeds the same ids and content.
import { createHash } from "node:crypto";

function hashKey(key: string): string {
  return createHash("sha256").update(key).digest("hex");
}

/** Returns a version 4 UUID. The key of a user or a coach is their name. */
export function getSeedId(
  entity: "user" | "gym" | "coach" | "photo" | "visit" | "review",
  ...keyParts: string[]
): string {
  const hash = hashKey([entity, ...keyParts].join("/"));
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}

/** Returns a number from 0 up to, and excluding, 1. */
export function getRandomFraction(key: string): number {
  return Number.parseInt(hashKey(key).slice(0, 8), 16) / 2 ** 32;
}

export function shuffleItems<Item>(items: readonly Item[], key: string): Item[] {
  return items
    .map((item, index) => ({ item, sortKey: getRandomFraction(`${key}/${index}`) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Returns a valid mobile number that is recognisably made up: +20 100 000 00NN. */
export function getFictionalWhatsappNumber(index: number): string {
  return `+2010000000${String(index).padStart(2, "0")}`;
}
