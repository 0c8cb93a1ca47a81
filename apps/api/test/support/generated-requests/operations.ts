import { readFileSync } from "node:fs";

/** The JSON Schema keywords of the request schemas in openapi.json. */
export interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  example?: unknown;
  default?: unknown;
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

type Content = Record<string, { schema: Schema }>;

interface OpenApiOperation {
  operationId: string;
  parameters?: { name: string; in: "path" | "query"; required: boolean; schema: Schema }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

/** A parameter, or a top-level field of the JSON body. */
export interface Input {
  name: string;
  in: "path" | "query" | "body";
  required: boolean;
  schema: Schema;
}

export const OPENAPI_DOCUMENT: {
  paths: Record<string, Record<string, OpenApiOperation>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(readFileSync(new URL("../../../openapi.json", import.meta.url), "utf8"));

export function resolveSchema(schema: Schema): Schema {
  return OPENAPI_DOCUMENT.components.schemas[schema.$ref?.split("/").at(-1) ?? ""] ?? schema;
}

function buildOperation(path: string, method: string, operation: OpenApiOperation) {
  const { operationId, parameters = [], requestBody, responses } = operation;
  const bodySchema = resolveSchema(requestBody?.content["application/json"]?.schema ?? {});
  const bodyFields = Object.entries(bodySchema.properties ?? {}).map(
    ([name, schema]): Input => ({
      name,
      in: "body",
      required: bodySchema.required?.includes(name) ?? false,
      schema,
    }),
  );
  return {
    operationId,
    method: method.toUpperCase(),
    path,
    inputs: [...parameters, ...bodyFields],
    hasJsonBody: bodyFields.length > 0,
    hasPhotoBody: requestBody?.content["image/*"] !== undefined,
    responses,
  };
}

export type Operation = ReturnType<typeof buildOperation>;

export const OPERATIONS = Object.entries(OPENAPI_DOCUMENT.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => buildOperation(path, method, operation)),
);
