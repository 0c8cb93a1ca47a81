import { createTransport } from "nodemailer";
import type { Mailer, MailMessage } from "./mailer.js";

/** Below the phone app's 15 s timeout, so that the app receives the server's own error. */
const SEND_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

interface SmtpMailerOptions {
  smtpUrl: string;
  mailFrom: string;
  sendTimeoutMs?: number;
}

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
  sendTimeoutMs = SEND_TIMEOUT_MS,
}: SmtpMailerOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // By default nodemailer sends in plain text to a server that does not offer STARTTLS.
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
  });

  return {
    async sendMail(message: MailMessage): Promise<void> {
      // The signal covers every phase from DNS to the last reply, and closes the connection.
      const signal = AbortSignal.timeout(sendTimeoutMs);
      await transport.sendMail({ ...message, from: mailFrom, signal });
    },
  };
}
