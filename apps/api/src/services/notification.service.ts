import type { ServerDependencies } from "../dependencies.js";
import type { Locale } from "../domain/enums.js";
import { buildEmail, type EmailContent, type EmailRecipient } from "../emails/email-layout.js";

/**
 * Starts sending an email in the recipient's language and returns at once; a failure is only
 * logged. Call it after the commit of the write that it announces.
 */
export function sendNotification(
  { mailer, logger }: ServerDependencies,
  recipient: EmailRecipient,
  contentByLocale: Record<Locale, EmailContent>,
): void {
  mailer
    .sendMail(buildEmail(recipient, contentByLocale[recipient.locale]))
    .catch((error: unknown) => logger.error({ error }, "Sending a notification failed"));
}
