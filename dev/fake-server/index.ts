import { serve } from "@hono/node-server";
import { PORT, PUBLIC_BASE_URL } from "../../apps/api/dev/settings";
import { createPreviewCommand, PREVIEW_URL, runCommands } from "../commands";
import { fakeServerApp } from "./app";

const server = serve({ fetch: fakeServerApp.fetch, port: PORT }, () => {
  console.log(`\n  Browser preview   ${PREVIEW_URL}\n  Fixture server    ${PUBLIC_BASE_URL}\n`);
  runCommands([createPreviewCommand(PUBLIC_BASE_URL)]);
  // The process ends when the preview does.
  server.unref();
});
