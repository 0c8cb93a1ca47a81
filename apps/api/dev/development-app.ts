import { Hono } from "hono";
import { cors } from "hono/cors";
import { createApp } from "../src/app.js";
import type { ServerDependencies } from "../src/dependencies.js";
import type { FakeMailer } from "../test/fakes/fake-mailer.js";
import { renderInboxPage } from "./inbox-page.js";
import { listScannableGyms } from "./scannable-gyms.js";

/** Wraps the real app with what the browser preview needs: CORS and the /dev routes. */
export function createDevelopmentApp(
  dependencies: ServerDependencies & { mailer: FakeMailer },
): Hono {
  const { database, mailer } = dependencies;
  const app = new Hono();
  app.use(cors({ origin: "*", exposeHeaders: ["*"] }));

  app.get("/dev/gyms", async (context) =>
    context.json({ items: await listScannableGyms(database) }),
  );
  app.get("/dev/inbox", (context) => context.html(renderInboxPage(mailer.sentMessages)));
  app.get("/dev/inbox/:index", (context) => {
    const message = mailer.sentMessages[Number(context.req.param("index"))];
    if (!message) return context.notFound();
    return context.html(message.html, 200, { "Content-Security-Policy": "sandbox" });
  });

  app.mount("/", createApp(dependencies).fetch, { replaceRequest: false });
  return app;
}
