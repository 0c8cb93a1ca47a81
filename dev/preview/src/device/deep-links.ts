import { createObservable } from "./observable";

export const incomingDeepLink = createObservable("");
