import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    globalSetup: "test/support/global-setup.ts",
    // Creating and dropping a database waits for a checkpoint, which is slow on a busy machine.
    hookTimeout: 60_000,
    testTimeout: 60_000,
  },
});
