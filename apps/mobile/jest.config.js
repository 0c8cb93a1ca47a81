const expoPreset = require("jest-expo/jest-preset");

/** Packages that resolve to ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  "@gorhom",
  "@reduxjs",
  "@shopify",
  "immer",
  "kdbush",
  "react-redux",
  "supercluster",
];

const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  resolver: "react-native-worklets/jest/resolver",
  transformIgnorePatterns: [
    `${packagePattern}(?!${ES_MODULE_PACKAGES.join("|")})`,
    ...otherPatterns,
  ],
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/test/support/setup/library-mocks.ts",
  ],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup/hermes-globals.ts"],
  clearMocks: true,
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
};
