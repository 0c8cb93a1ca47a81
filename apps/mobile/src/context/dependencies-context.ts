import type { AppDependencies } from "@/adapters/app-dependencies";
import { createRequiredContext } from "./create-required-context";

export const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>("DependenciesContext");
