import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createSmtpMailer } from "../../src/adapters/smtp-mailer.js";

const mailFrom = "Gawla <no-reply@gawla.test>";
const MESSAGE = {
  to: "mona@example.com",
  subject: "كود الدخول",
  text: "أهلًا منى",
  html: "<p>أهلًا منى</p>",
};

/** Starts a server without TLS that is closed when the test ends. */
async function startSmtpServer(options: SMTPServerOptions = {}) {
  const receivedMessages: ParsedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    authOptional: true,
    closeTimeout: 1,
    async onData(stream, _smtpSession, acceptMessage) {
      receivedMessages.push(await simpleParser(stream));
      acceptMessage();
    },
    ...options,
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  const { port } = server.server.address() as AddressInfo;
  return { server, port, smtpUrl: `smtp://127.0.0.1:${port}`, receivedMessages };
}

describe("createSmtpMailer", () => {
  it("delivers an Arabic subject, text and HTML from the configured sender", async () => {
    const { smtpUrl, receivedMessages } = await startSmtpServer();

    await createSmtpMailer({ smtpUrl, mailFrom }).sendMail(MESSAGE);

    expect(receivedMessages).toMatchObject([
      {
        ...MESSAGE,
        to: { text: "mona@example.com" },
        from: { value: [{ name: "Gawla", address: "no-reply@gawla.test" }] },
      },
    ]);
  });

  it("authenticates with the percent-decoded credentials of the URL", async () => {
    const credentials: unknown[] = [];
    const { port } = await startSmtpServer({
      onAuth({ username, password }, _smtpSession, acceptUser) {
        credentials.push(username, password);
        acceptUser(null, { user: username });
      },
    });
    const smtpUrl = `smtp://mailer:p%40ss@127.0.0.1:${port}`;

    await createSmtpMailer({ smtpUrl, mailFrom }).sendMail(MESSAGE);

    expect(credentials).toEqual(["mailer", "p@ss"]);
  });

  it("sends nothing without TLS to a host that is not a listed loopback name", async () => {
    const { port, receivedMessages } = await startSmtpServer();
    // 127.1 is a short form of 127.0.0.1 that the mailer does not list.
    const mailer = createSmtpMailer({ smtpUrl: `smtp://127.1:${port}`, mailFrom });

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: "ETLS" });
    expect(receivedMessages).toEqual([]);
  });

  it("rejects when the server refuses the recipient", async () => {
    const { smtpUrl } = await startSmtpServer({
      onRcptTo: (_address, _smtpSession, respond) => respond(new Error("No such mailbox")),
    });
    const mailer = createSmtpMailer({ smtpUrl, mailFrom });

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: "EENVELOPE" });
  });

  it.each(["onConnect", "onMailFrom", "onData"])(
    "times out and disconnects when the server hangs in %s",
    async (phase) => {
      const { server, smtpUrl } = await startSmtpServer({ [phase]: () => {} });
      const mailer = createSmtpMailer({ smtpUrl, mailFrom, sendTimeoutMs: 300 });

      await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({
        cause: { name: "TimeoutError" },
      });
      await vi.waitFor(() => expect(server.connections.size).toBe(0));
    },
  );
});
