import { subHours } from "date-fns/subHours";
import type { Transaction } from "../../src/db/database.js";
import { reports } from "../../src/db/schema/moderation.js";
import { getSeedId } from "./generated-values.js";

export async function seedReports(transaction: Transaction, now: Date): Promise<void> {
  await transaction.insert(reports).values([
    {
      reporterId: getSeedId("user", "إسلام عاشور"),
      targetType: "review",
      targetId: getSeedId("review", "faisal", "عروض المكملات"),
      reason: "spam",
      details: "ده إعلان مكملات، مش تقييم للمكان.",
      createdAt: subHours(now, 19),
    },
    {
      reporterId: getSeedId("user", "Sameh Lotfy"),
      targetType: "reply",
      targetId: getSeedId("review", "long-name", "Sameh Lotfy"),
      reason: "abuse",
      createdAt: subHours(now, 7),
    },
    {
      reporterId: getSeedId("user", "Khaled Nour"),
      targetType: "gym",
      targetId: getSeedId("gym", "ahram"),
      reason: "wrong_information",
      details: "The 2 pm class stopped two months ago, but it is still on the timetable.",
      createdAt: subHours(now, 2),
    },
  ]);
}
