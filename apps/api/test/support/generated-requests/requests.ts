import sharp from "sharp";
import type { RequestOptions } from "../http-client.js";
import { PHOTO_UPLOAD } from "../route-scenario.js";
import type { Fixture } from "./fixture.js";
import type { Input, Operation } from "./operations.js";
import type { Random } from "./random.js";
import { generateCursor, generateUnusualValue, getValidValue } from "./values.js";

export interface GeneratedRequest extends RequestOptions {
  path: string;
}

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 4, background: "green" } });
}

const JPEG = PHOTO_UPLOAD.rawBody;
const UNUSUAL_PHOTOS = [
  ...[Buffer.alloc(0), JPEG.subarray(0, 3), JPEG.subarray(0, -20), Buffer.from("<svg/>")],
  await createImage(1, 1).webp().toBuffer(),
  await createImage(1, 20_000).png().toBuffer(),
  await createImage(20_000, 1).png().toBuffer(),
  await createImage(8, 8).toColourspace("cmyk").jpeg().toBuffer(),
  await createImage(8, 8).gif().toBuffer(),
];
const UNUSUAL_JSON_TEXTS = [
  ...["", "{", "{}", "[]", "null", "1", '"text"', "\ufeff{}", '{"__proto__":{"role":"moderator"}}'],
  `${"[".repeat(20_000)}${"]".repeat(20_000)}`,
  JSON.stringify({ text: "a".repeat(64 * 1024) }),
];
const UNUSUAL_HEADERS: Record<string, string>[] = [
  ...["", "Bearer", "Bearer a b", "Basic YTpi"].map((value) => ({ Authorization: value })),
  ...["", "text/plain", "image/png", "application/json; charset=utf-16", "multipart/form-data"].map(
    (value) => ({ "Content-Type": value }),
  ),
  { "Accept-Encoding": ";q=,", "If-None-Match": '"', "X-Forwarded-For": ",," },
];

/** A URL cannot hold an unpaired surrogate, which the UTF-8 round trip replaces. */
function convertToUrlText(value: unknown) {
  return Buffer.from(typeof value === "string" ? value : `${JSON.stringify(value)}`).toString();
}

/** `inputs` starts with the path parameters, in the order of `pathValues`. */
function getValidValues({ inputs }: Operation, { pathValues, validValues }: Fixture) {
  return new Map(
    inputs.map((input, index) => {
      const { name, schema } = input;
      if (input.in === "path") return [input, pathValues[index]];
      return [input, name in validValues ? validValues[name] : getValidValue(schema)];
    }),
  );
}

function buildRequest(operation: Operation, values: Map<Input, unknown>, token?: string) {
  const query: Record<string, string[]> = {};
  const body: Record<string, unknown> = {};
  let { path } = operation;
  for (const [{ name, in: location }, value] of values) {
    if (location === "path") {
      path = path.replace(`{${name}}`, encodeURIComponent(convertToUrlText(value)));
    } else if (location === "body") body[name] = value;
    else if (value !== undefined) query[name] = [value].flat().map(convertToUrlText);
  }
  const request: GeneratedRequest = { path, query, token };
  if (operation.hasPhotoBody) return { ...request, ...PHOTO_UPLOAD };
  return operation.hasJsonBody ? { ...request, body } : request;
}

export function buildValidRequest(operation: Operation, fixture: Fixture): GeneratedRequest {
  return buildRequest(operation, getValidValues(operation, fixture), fixture.authorizedToken);
}

/** Omits some optional inputs and replaces one or two, so that the rest passes validation. */
function mutateInputs(operation: Operation, fixture: Fixture, random: Random) {
  const validValues = getValidValues(operation, fixture);
  const values = new Map(
    [...validValues].filter(([input]) => input.required || random.drawBoolean(0.85)),
  );
  for (let remainingCount = random.drawItem([1, 1, 2]); remainingCount > 0; remainingCount--) {
    const input = random.drawItem(operation.inputs);
    const options = { validValue: validValues.get(input), ids: fixture.ids, random };
    const isCursor = input.name === "cursor" && random.drawBoolean(0.8);
    values.set(
      input,
      isCursor ? generateCursor(random) : generateUnusualValue(input.schema, options),
    );
  }
  return buildRequest(operation, values, fixture.authorizedToken);
}

/** A valid request in which the inputs, the whole body, a header or the caller is changed. */
export function generateRequest(
  operation: Operation,
  fixture: Fixture,
  random: Random,
): GeneratedRequest {
  const inputCount = operation.inputs.length;
  if (random.drawBoolean(inputCount / (inputCount + 1))) {
    return mutateInputs(operation, fixture, random);
  }
  const request = buildValidRequest(operation, fixture);
  if ((operation.hasJsonBody || operation.hasPhotoBody) && random.drawBoolean(0.5)) {
    const bodies = operation.hasPhotoBody ? UNUSUAL_PHOTOS : UNUSUAL_JSON_TEXTS;
    return { ...request, rawBody: Buffer.from(random.drawItem<string | Buffer>(bodies)) };
  }
  if (random.drawBoolean(0.4)) return { ...request, headers: random.drawItem(UNUSUAL_HEADERS) };
  const tokens = [undefined, "unknown", ...fixture.callers.map(({ token }) => token)];
  return { ...request, token: random.drawItem(tokens) };
}
