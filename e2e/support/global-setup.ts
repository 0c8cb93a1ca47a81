import { execSync } from "node:child_process";
import path from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { startHttpServer } from "./http-server";

const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, "../../dev/preview");

/** Exports and serves the preview, unless PREVIEW_URL names one that is running. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return;
  execSync("npm run export", {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1" },
  });
  const server = await startHttpServer();
  server.serveApp(new Hono().use(serveStatic({ root: path.join(PREVIEW_DIRECTORY, "dist") })));
  process.env.PREVIEW_URL = server.url;
  return server.stopServer;
}
