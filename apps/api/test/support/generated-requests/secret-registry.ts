/** Matches a bearer token, an email address or a decimal number as a whole. */
const WORD = /[\w-]+(?:[@.][\w-]+)*/g;

/** The values that no log line holds, and no response except to the user whom they belong to. */
export class SecretRegistry {
  private readonly secrets = new Map<string, { kind: string; ownerId?: string }>();

  addSecret(kind: string, value: string | number, ownerId?: string) {
    this.secrets.set(String(value), { kind, ownerId });
  }

  /** Returns the kind of the first secret in `text` that the user `readerId` must not see. */
  findLeak(text: string, readerId?: string) {
    return (text.match(WORD) ?? [])
      .map((word) => this.secrets.get(word))
      .find((secret) => secret && (!secret.ownerId || secret.ownerId !== readerId))?.kind;
  }
}
