import type { Report } from "@/types/api.generated";

type ReportFlag = "edited" | "authorBanned" | "gymSuspended" | "gymHidden";

/** Returns what a moderator should know about the content's state before deciding. */
export function getReportFlags({ content, hasContentChanged }: Report): ReportFlag[] {
  const flags: ReportFlag[] = [];
  if (hasContentChanged) flags.push("edited");
  if (content?.author.isBanned) flags.push("authorBanned");
  if (content?.gym?.isPublic === false) {
    flags.push(content.gym.isSuspended ? "gymSuspended" : "gymHidden");
  }
  return flags;
}
