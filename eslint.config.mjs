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

const LAYERS_WITHOUT_REACT = ["domain", "services"];

/** No file of the app imports dev/, test/ or another workspace. */
const OUTSIDE_SOURCE_PATTERNS = [
  {
    regex: "^(?!(\\.\\./)+assets/).*\\.\\./",
    message: "Import from another directory through @/.",
  },
  { regex: "^(\\./test|@gawla)/", message: "The app imports no development or test code." },
];
const NATIVE_ADAPTER_PATTERN = {
  regex: "^(@|\\.)/(adapters/)?native/",
  message: "Only the entry point imports native adapters.",
};

function restrictImports(files, patterns) {
  return { files: [files], rules: { "no-restricted-imports": ["error", { patterns }] } };
}

function createLayerConfig([layer, allowedLayers]) {
  const importableLayers = layer === "screens" ? allowedLayers : [layer, ...allowedLayers];
  const patterns = [
    {
      regex: `^@/(?!(${importableLayers.join("|")})(/|$))`,
      message: `${layer} may import only: ${importableLayers.join(", ")}.`,
    },
    NATIVE_ADAPTER_PATTERN,
    ...OUTSIDE_SOURCE_PATTERNS,
    { regex: "^\\./\\w+Screen$", message: "A screen never imports another screen." },
  ];
  if (LAYERS_WITHOUT_REACT.includes(layer)) {
    patterns.push({
      regex: "^(@[^/]+/)?(react|expo)|^@react-",
      message: `${layer} uses no React.`,
    });
  }
  return restrictImports(`${SOURCE_DIRECTORY}/${layer}/**`, patterns);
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
  {
    files: ["apps/mobile/index.tsx", `${SOURCE_DIRECTORY}/**`],
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Pass development behaviour in through AppDependencies." },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "ImportExpression", message: "The import rules check static imports only." },
      ],
    },
  },
  restrictImports("apps/mobile/index.tsx", OUTSIDE_SOURCE_PATTERNS),
  restrictImports(`${SOURCE_DIRECTORY}/**`, [NATIVE_ADAPTER_PATTERN, ...OUTSIDE_SOURCE_PATTERNS]),
  Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
]);
