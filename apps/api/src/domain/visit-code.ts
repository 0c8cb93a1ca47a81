import { createHmac, randomBytes, timingSafeEqual } from "node:crypto";

interface VisitCodeFields {
  id: string;
  visitCodeVersion: number;
  visitCodeSecret: string;
}

export function generateVisitCodeSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** Returns the QR payload, `gymId:codeVersion:signature`. */
export function signVisitCode({ id, visitCodeVersion, visitCodeSecret }: VisitCodeFields): string {
  const message = `${id}:${visitCodeVersion}`;
  const signature = createHmac("sha256", visitCodeSecret).update(message).digest("base64url");
  return `${message}:${signature}`;
}

function isEqualInConstantTime(first: Buffer, second: Buffer): boolean {
  return first.length === second.length && timingSafeEqual(first, second);
}

/** The secret outlives regeneration, so that a genuine old printout differs from a forgery. */
export function verifyVisitCode(
  payload: string,
  gym: VisitCodeFields,
): "current" | "outdated" | "invalid" {
  const claimedVersion = Number(payload.split(":")[1]);
  const expectedPayload = signVisitCode({ ...gym, visitCodeVersion: claimedVersion });
  if (!isEqualInConstantTime(Buffer.from(payload), Buffer.from(expectedPayload))) return "invalid";
  return claimedVersion === gym.visitCodeVersion ? "current" : "outdated";
}
