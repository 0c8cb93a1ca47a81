import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** Accepts every message without TLS or authentication. */
export class FakeSmtpServer {
  readonly sentMessages: { to: string; text: string }[] = [];
  readonly lastTextsByRecipient = new Map<string, string>();
  /** While set, a message is read and never acknowledged. */
  isHanging = false;

  readonly server = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, respond) => {
      const message = await simpleParser(stream).catch(respond);
      if (!message || this.isHanging) return;
      const { text = "" } = message;
      for (const { address } of envelope.rcptTo) {
        this.sentMessages.push({ to: address, text });
        this.lastTextsByRecipient.set(address, text);
      }
      respond();
    },
    // A killed client resets its connection, which the server reports as an error.
  }).on("error", () => {}).server;
}
