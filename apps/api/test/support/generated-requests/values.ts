import { encodeCursor, NIL_ID } from "../../../src/lib/pagination.js";
import { resolveSchema, type Schema } from "./operations.js";
import type { Random } from "./random.js";

const UNUSUAL_STRINGS = [
  ...["", " ", "\n\t", "a\u0000b", "a\ud800b", "\u202eab", "\u200d\u200d", "\uffff\uffff"],
  ...["%", "%00", "__", "\\", "{a,b}", "$1", "O'Neil; --", '"<b>&', "a\r\nb", "__proto__"],
  ...["ﷺﷺ", "İİ", "نادي الأبطال", "null", "NaN", "0x10", "1e3", "a".repeat(2001)],
];
const UNUSUAL_NUMBERS = [
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, Number.MAX_VALUE, Number.MIN_VALUE],
  ...["-0", "٣", " 1 ", "9".repeat(400), `0.${"0".repeat(322)}1`],
];
const WRONG_TYPES: unknown[] = [
  undefined,
  null,
  true,
  [],
  [null],
  [[]],
  {},
  { toString: 1, length: 3 },
];
const MALFORMED_VALUES = [...UNUSUAL_STRINGS, ...UNUSUAL_NUMBERS, ...WRONG_TYPES];

const BOUNDARY_VALUES_BY_FORMAT: Record<string, string[]> = {
  date: ["0000-01-01", "1999-12-31", "2000-01-01", "2027-02-29", "2028-02-29", "2999-12-31"],
  "date-time": ["0000-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999Z", "2027-01-11T24:00:00Z"],
  email: [" Mona@Example.COM ", "a@b", `${"a".repeat(242)}@example.com`, "منى@example.com"],
};

const SORT_VALUES = [
  ...[0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE, Number.MIN_VALUE],
  ...["\u0000", "0000-01-01", "2999-12-31"],
];

/** A cursor in the layout of any of the lists, with a boundary value in its sort key. */
export function generateCursor(random: Random) {
  const prefix = random.drawItem([[], [], ["rating"], ["distance"], ["2027-01-11"]]);
  const suffix = random.drawBoolean(0.8) ? [NIL_ID] : [];
  return encodeCursor([...prefix, random.drawItem(SORT_VALUES), ...suffix]);
}

function getType(schema: Schema) {
  return [schema.type].flat()[0];
}

/** The simplest value that `schemaOrRef` accepts. */
export function getValidValue(schemaOrRef: Schema): unknown {
  const schema = resolveSchema(schemaOrRef);
  const declaredValue = schema.example ?? schema.default ?? schema.enum?.[0] ?? schema.minimum;
  if (declaredValue !== undefined) return declaredValue;
  if (schema.items) return [getValidValue(schema.items)];
  return getType(schema) === "boolean" ? false : "t".repeat(schema.minLength || 1);
}

interface ValueOptions {
  validValue: unknown;
  /** The ids of existing rows. */
  ids: string[];
  random: Random;
}

/** A value at a limit of `schemaOrRef` or one step from it. */
function generateBoundaryValue(schemaOrRef: Schema, options: ValueOptions): unknown {
  const { validValue, ids, random } = options;
  const schema = resolveSchema(schemaOrRef);
  const { items, properties, minimum, maximum = 0, minLength = 0, maxLength = 100 } = schema;
  const formatValues = BOUNDARY_VALUES_BY_FORMAT[schema.format ?? ""];

  if (schema.enum) return random.drawItem(schema.enum);
  if (formatValues) return random.drawItem(formatValues);
  if (schema.format === "uuid") {
    return random.drawItem([NIL_ID, String(validValue).toUpperCase(), ...ids]);
  }
  if (getType(schema) === "boolean") return random.drawBoolean(0.8);
  if (minimum !== undefined) {
    return random.drawItem([minimum, maximum]) + random.drawItem([-1, 0, 0, 1]);
  }
  if (items) {
    const [validItem] = [validValue].flat();
    const length = random.drawItem([0, 1, 1, 2, schema.maxItems ?? 50, (schema.maxItems ?? 0) + 1]);
    return Array.from({ length }, () =>
      random.drawBoolean(0.5)
        ? validItem
        : generateUnusualValue(items, { ...options, validValue: validItem }),
    );
  }
  if (properties) {
    const [name, property] = random.drawItem(Object.entries(properties));
    const fields = Object(validValue);
    const value = generateUnusualValue(property, { ...options, validValue: fields[name] });
    return { ...fields, [name]: value };
  }
  const length = random.drawItem([minLength, maxLength]) + random.drawItem([-1, 0, 0, 1]);
  return random.drawItem(["o", "و", "🥊", "ﷺ", "%", "'"]).repeat(Math.max(length, 0));
}

/** A boundary value or a malformed one, with equal probability. */
export function generateUnusualValue(schema: Schema, options: ValueOptions): unknown {
  const { random } = options;
  return random.drawBoolean(0.5)
    ? generateBoundaryValue(schema, options)
    : random.drawItem(MALFORMED_VALUES);
}
