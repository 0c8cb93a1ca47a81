import type { TestProject } from "vitest/node";
import { createMigratedDatabase } from "./test-database.js";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database per run, which every test file clones. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const template = await createMigratedDatabase();
  project.provide("templateDatabaseName", template.name);
  return template.dropDatabase;
}
