import { Ajv2020 } from "ajv/dist/2020.js";
import ajvFormats from "ajv-formats";
import type { HttpResponse } from "../http-client.js";
import { OPENAPI_DOCUMENT, type Operation } from "./operations.js";

// A property that the document does not declare may be a leaked column, so every object is closed.
const components = JSON.parse(JSON.stringify(OPENAPI_DOCUMENT.components), (_key, value) =>
  value?.type === "object" ? { additionalProperties: false, ...value } : value,
);
const ajv = new Ajv2020({ strict: false }).addSchema({ components }, "openapi");
ajvFormats.default(ajv);

/** Describes how `response` differs from what `operation` declares, or returns undefined. */
export function findSchemaViolation({ responses }: Operation, response: HttpResponse) {
  const declared = responses[response.status] ?? responses[`${String(response.status)[0]}XX`];
  if (!declared) return "undeclared status";
  if (!declared.content) return response.text === "" ? undefined : "undeclared body";

  const [contentType = ""] = response.headers.get("Content-Type")?.split(";") ?? [];
  const schema = declared.content[contentType]?.schema;
  if (!schema) return `undeclared Content-Type "${contentType}"`;
  if (schema.format === "binary") return undefined;
  return ajv.validate(`openapi${schema.$ref}`, response.body) ? undefined : ajv.errorsText();
}
