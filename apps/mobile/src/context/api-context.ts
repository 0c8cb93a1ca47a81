import type { ApiClient } from "@/lib/api-client";
import { createRequiredContext } from "./create-required-context";

export const [ApiContext, useApi] = createRequiredContext<ApiClient>("ApiContext");
