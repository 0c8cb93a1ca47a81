import { createCipheriv, createDecipheriv, createHmac } from "node:crypto";
import { createValidationError } from "./api-error.js";

// AES key wrap (RFC 5649) is authenticated and deterministic, so an unchanged page keeps its ETag.
const ALGORITHM = "id-aes256-wrap-pad";
const INITIAL_VALUE = Buffer.from("a65959a6", "hex");

function deriveKey(secret: string): Buffer {
  return createHmac("sha256", secret).update("cursor").digest();
}

/** For a sort key that a client must neither read nor find by trying cursors of its own. */
export function encryptCursor(secret: string, cursor: string): string {
  const cipher = createCipheriv(ALGORITHM, deriveKey(secret), INITIAL_VALUE);
  return Buffer.concat([cipher.update(cursor, "base64url"), cipher.final()]).toString("base64url");
}

/** Throws a 422 unless `encryptedCursor` came from `encryptCursor` with the same `secret`. */
export function decryptCursor(secret: string, encryptedCursor: string): string {
  const decipher = createDecipheriv(ALGORITHM, deriveKey(secret), INITIAL_VALUE);
  try {
    const bytes = Buffer.concat([decipher.update(encryptedCursor, "base64url"), decipher.final()]);
    return bytes.toString("base64url");
  } catch {
    throw createValidationError({ field: "cursor", code: "invalid" });
  }
}
