import { writeFile } from "node:fs/promises";
import { OpenAPIHono } from "@hono/zod-openapi";
import type { AppEnv } from "../lib/app-types.js";
import { buildOpenApiDocument, registerApiRoutes } from "../routes/api.routes.js";

const app = new OpenAPIHono<AppEnv>();
registerApiRoutes(app);

const outputFile = new URL("../../openapi.json", import.meta.url);
await writeFile(outputFile, `${JSON.stringify(buildOpenApiDocument(app), null, 2)}\n`);
