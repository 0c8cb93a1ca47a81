import { randomUUID } from "node:crypto";
import type { User } from "@/types/api.generated";

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: "salma@example.com",
    displayName: "Salma",
    locale: "en",
    isModerator: false,
    ...overrides,
  };
}
