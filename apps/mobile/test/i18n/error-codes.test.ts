import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { RESOURCES } from "@/i18n/resources";

const API_SOURCE_DIRECTORY = join(__dirname, "../../../api/src");
/** Matches `new ApiError(409, "conflict"` and a field error's `code: "required"`. */
const ERROR_CODE_LITERAL = /(?:new ApiError\(\s*\d+,\s*|\bcode: )"([a-z_]+)"(?:,| })/g;

const translatedCodes = Object.values(RESOURCES.en).flatMap((translations) =>
  "errors" in translations ? Object.keys(translations.errors) : [],
);

function listServerErrorCodes() {
  const source = readdirSync(API_SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".ts"))
    .map((path) => readFileSync(join(API_SOURCE_DIRECTORY, path), "utf8"))
    .join("\n");
  return Array.from(source.matchAll(ERROR_CODE_LITERAL), (match) => String(match[1]));
}

it("translates each error code that the server's source constructs", () => {
  const serverCodes = listServerErrorCodes();

  expect(serverCodes).toContain("not_found");
  expect(serverCodes.filter((code) => !translatedCodes.includes(code))).toEqual([]);
});

it("translates each error code in one file only", () => {
  expect(translatedCodes).toEqual([...new Set(translatedCodes)]);
});
