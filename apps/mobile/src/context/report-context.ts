import type { ReportTargetType } from "@/types/api.generated";
import { createRequiredContext } from "./create-required-context";

export interface ReportSubject {
  /** A reviewer is reported through their review, because the app never learns a user's id. */
  kind: ReportTargetType | "reviewer";
  targetId: string;
}

/** Opens the report sheet, after Sign in when the user is signed out. */
export type OpenReport = (subject: ReportSubject) => void;

export const [ReportContext, useOpenReport] = createRequiredContext<OpenReport>("ReportContext");
