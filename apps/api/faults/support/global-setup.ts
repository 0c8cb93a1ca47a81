import type { TestProject } from "vitest/node";
import { type Cluster, createCluster } from "./postgres-cluster.js";

declare module "vitest" {
  interface ProvidedContext {
    cluster: Cluster;
  }
}

export async function setup(project: TestProject): Promise<void> {
  project.provide("cluster", await createCluster());
}
