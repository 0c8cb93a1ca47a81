import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    // These need an S3 server; `npm run test:s3` runs them.
    exclude: ["test/s3"],
    globalSetup: "test/support/global-setup.ts",
    // Creating and dropping a database waits for a checkpoint, which is slow on a busy machine.
    hookTimeout: 60_000,
    testTimeout: 60_000,
  },
});
