import type { Mailer, MailMessage } from "../../src/adapters/mailer.js";

export class FakeMailer implements Mailer {
  sentMessages: MailMessage[] = [];
  /** While set, `sendMail` rejects with it. */
  failure: Error | undefined;

  async sendMail(message: MailMessage): Promise<void> {
    if (this.failure) throw this.failure;
    this.sentMessages.push(message);
  }

  resetState(): void {
    this.sentMessages = [];
    this.failure = undefined;
  }
}
