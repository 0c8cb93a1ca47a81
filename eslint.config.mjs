import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

const SOURCE_DIRECTORY = "apps/mobile/src";

/** The layers that each layer of the app may import, besides itself. */
const ALLOWED_IMPORTS = {
  types: [],
  domain: ["types"],
  theme: ["domain", "types"],
  i18n: ["domain", "types"],
  adapters: ["domain", "theme", "components/ui", "hooks"],
  lib: ["adapters", "domain", "types"],
  services: ["lib", "domain", "types"],
  store: ["adapters", "lib", "domain", "types"],
  context: ["adapters", "store", "services", "lib", "i18n", "theme", "domain", "types"],
};
ALLOWED_IMPORTS.hooks = [...ALLOWED_IMPORTS.context, "context", "navigation/routes"];
ALLOWED_IMPORTS.components = [...ALLOWED_IMPORTS.hooks, "hooks"].filter(
  (layer) => layer !== "services",
);
ALLOWED_IMPORTS["components/ui"] = ["context", "hooks/ui", "lib", "i18n", "theme", "domain"];
ALLOWED_IMPORTS.screens = [...ALLOWED_IMPORTS.components, "components"];
ALLOWED_IMPORTS.navigation = [...ALLOWED_IMPORTS.screens, "screens"];

function createLayerConfig([layer, allowedLayers]) {
  const importableLayers = layer === "screens" ? allowedLayers : [layer, ...allowedLayers];
  const patterns = [
    {
      regex: `^@/(?!(${importableLayers.join("|")})(/|$))`,
      message: `${layer} may import only: ${importableLayers.join(", ")}.`,
    },
    { regex: "^@/adapters/native/", message: "Only the entry point imports native adapters." },
    { regex: "^\\.\\./(?!.*assets/)", message: "Import from another directory through @/." },
    { regex: "^\\./\\w+Screen$", message: "A screen never imports another screen." },
  ];
  return {
    files: [`${SOURCE_DIRECTORY}/${layer}/**`],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(["apps/api/", "**/dist/", "**/.expo/", "**/*.generated.ts", "**/test-results/"]),
  expoConfig,
  {
    rules: {
      // The type checker and the test runners resolve every import already.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}", "dev/**/*.{ts,tsx}"],
    ignores: ["apps/mobile/test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, which may be `{}`.
    files: ["e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
]);
