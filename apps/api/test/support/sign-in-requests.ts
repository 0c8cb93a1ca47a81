import type { HttpClient } from "./http-client.js";

export const EMAIL = "mona@example.com";

export interface SignInTarget {
  client: HttpClient;
  mailer: { sentMessages: { text: string }[] };
}

export function createSignInRequests({ client, mailer }: SignInTarget) {
  function requestCode(body: object = {}) {
    return client.post("/auth/request-code", { body: { email: EMAIL, locale: "en", ...body } });
  }

  function verifyCode(code: string, email = EMAIL) {
    return client.post("/auth/verify-code", { body: { email, code } });
  }

  /** Requests a code and reads it from the last email. */
  async function receiveCode(body: object = {}) {
    const { status } = await requestCode(body);
    const code = mailer.sentMessages.at(-1)?.text.match(/\d{6}/)?.[0];
    if (status !== 204 || !code) throw new Error(`No code was sent; the status is ${status}.`);
    return code;
  }

  return { requestCode, verifyCode, receiveCode };
}
