import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["faults/*.test.ts"],
    globalSetup: "faults/support/global-setup.ts",
    // The scenarios share one PostgreSQL cluster, which one of them restarts.
    fileParallelism: false,
    hookTimeout: 60_000,
    testTimeout: 120_000,
    reporters: "verbose",
  },
});
